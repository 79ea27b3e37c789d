import { expect, test } from "vitest";

import { typedNumber } from "./wholeNumber";

test("digits count in every script that has them", () => {
  const misread = Intl.supportedValuesOf("numberingSystem").filter(
    (numberingSystem) =>
      typedNumber(
        (1234567890).toLocaleString("en", {
          numberingSystem,
          useGrouping: false,
        }),
      ) !== 1234567890,
  );
  // Chinese numerals are words, not digits.
  expect(misread).toEqual(["hanidec"]);
});

test.each([
  ["a leading zero", "030"],
  ["pasted spaces and a line break", "\u00a030\u3000\n"],
  ["pasted direction marks", "\u202a٣٠\u202c\u200f"],
])("30 with %s is 30", (_, text) => {
  expect(typedNumber(text)).toBe(30);
});

test.each([
  "30,5",
  "٣٠٫٥",
  "-30",
  "3e1",
  "0x1e",
  "1 30",
  "1:30",
  "30 min",
  "3²",
  " ",
])("%j is not guessed at", (text) => {
  expect(typedNumber(text)).toBeNaN();
});
