import { countGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";

// The longest emoji takes 15 UTF-16 units. Without this bound, one "character"
// of stacked accents could outgrow a storage key.
const MAX_UNITS_PER_CHARACTER = 16;

// What pasting, dictation or a deleted emoji can leave in a field.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800\ufffc]/gu;
const BREAK = /[\t-\r\u0085\u2028\u2029]/;

export const idSchema = z.string().min(1);

/** Trimmed text of at most `max` characters, where an emoji counts as one. */
export function userText(name: string, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) =>
        text.length <= max ||
        (text.length <= max * MAX_UNITS_PER_CHARACTER &&
          countGraphemes(text) <= max),
      `Keep the ${name} to ${max} characters or fewer.`,
    );
}

/**
 * Text that passed `userText` when it was typed. Counting it again would slow every launch, and
 * a newer Unicode could count it differently and reject a saved record.
 */
export const savedText = z.string();

export function visiblePart(text: string): string {
  return text.replace(INVISIBLE, "").trim();
}

export function onOneLine(text: string): string {
  return text
    .split(BREAK)
    .map((line) => line.trim())
    .filter(Boolean)
    .join(" ");
}
