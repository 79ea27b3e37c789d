import { z } from "zod";

import { visiblePart } from "./userText";

const DIGITS = /^\p{Nd}+$/u;

export function wholeNumber(unit: string, min: number, max: number): z.ZodInt {
  const message = `Enter a whole number of ${unit} from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

// Unicode keeps each script's digits together, from zero to nine.
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGITS.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (code - zero) % 10;
}

/** Reads the digits of any script. NaN for anything else, which `wholeNumber` then refuses with its message. */
export function typedNumber(text: string): number {
  const digits = visiblePart(text);
  return DIGITS.test(digits)
    ? Number(Array.from(digits, digitValue).join(""))
    : Number.NaN;
}
