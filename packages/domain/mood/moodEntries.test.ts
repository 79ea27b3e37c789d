import { expect, test } from "vitest";

import { contextAt, moodOf } from "../test/fixtures";
import { checkFeeling } from "./moodEntries";

function check(fields, existing) {
  const { now } = contextAt("2027-06-07T12:00");
  return checkFeeling(moodOf(now.day, 3, fields), existing, now);
}

test("a face is enough, for now or for any past moment", () => {
  expect(check({}).value).toEqual(moodOf("2027-06-07", 3));
  expect(check({ date: "2019-12-31", time: "23:59" }).errors).toEqual({});
});

test.each([
  ["value", null, /face/],
  ["time", "12:01", /has passed/],
  ["time", "", /Choose a time/],
  ["date", "2027-06-08", /earlier day/],
  ["date", "2027-02-30", /Choose a date/],
])("the %s cannot be %j", (field, input, message) => {
  expect(check({ [field]: input })).toEqual({
    value: null,
    errors: { [field]: expect.stringMatching(message) },
  });
});

test("a note is trimmed, and holds 300 characters", () => {
  const note = "😮‍💨".repeat(300);
  expect(check({ note: ` ${note}\n` }).value.note).toBe(note);
  expect(check({ note: `${note}!` }).errors.note).toMatch(/300 characters/);
});

test("after flying west, an entry ahead of the clock can be edited but not moved further", () => {
  const entry = moodOf("2027-06-08", 4, { time: "00:30" });
  expect(check({ ...entry, value: 5 }, entry).errors).toEqual({});
  expect(check({ ...entry, time: "01:00" }, entry).value).toBeNull();
});
