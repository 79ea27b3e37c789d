import { z } from "zod";

// The zeros of the digits that phone keypads type: Arabic, Persian, Devanagari,
// Bengali and full-width.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

export function wholeNumber(unit: string, min: number, max: number): z.ZodInt {
  const message = `Enter a whole number of ${unit} from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

function latinDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? character : String(code - zero);
}

/** NaN for anything but digits, which `wholeNumber` then refuses with its message. */
export function typedNumber(text: string): number {
  const digits = text.trim().replace(/\D/g, latinDigit);
  return /^\d+$/.test(digits) ? Number(digits) : Number.NaN;
}
