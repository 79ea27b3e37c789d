import { describe, expect, test } from "vitest";

import { activityOf, contextAt } from "../test/fixtures";
import { blankDraft, checkDraft, draftOf } from "./activityDraft";

const TODAY = "2027-05-03";

function check(fields, existing) {
  return checkDraft(
    { ...draftOf(existing ?? activityOf({})), ...fields },
    existing,
    TODAY,
  );
}

describe("text", () => {
  test.each([
    ["a letter", "a"],
    ["an emoji with a skin tone", "👍🏽"],
    ["a family", "👨‍👩‍👧‍👦"],
    ["the longest emoji", "👩🏿‍❤️‍💋‍👨🏻"],
    ["a flag", "🇮🇹"],
    [
      "the flag of Scotland",
      "🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}",
    ],
    ["a keycap", "5\ufe0f\u20e3"],
    ["a letter with separate accents", "e\u0323\u0302"],
    ["a rare kanji", "𠮷"],
    ["a Hangul syllable in its parts", "한".normalize("NFD")],
    ["a Devanagari syllable", "कि"],
    ["a Thai syllable", "วิ่"],
    ["an Arabic letter with its vowel", "بَ"],
  ])("%s counts as one character", (_, character) => {
    const title = character.repeat(80);
    const note = character.repeat(500);
    expect(check({ title, note }).value).toMatchObject({ title, note });
    expect(check({ title: title + character, note: note + character })).toEqual(
      {
        value: null,
        errors: {
          title: expect.stringContaining("80 characters"),
          note: expect.stringContaining("500 characters"),
        },
      },
    );
  });

  test("a heap of accents on one letter is too long", () => {
    expect(check({ title: `a${"\u0301".repeat(5000)}` }).value).toBeNull();
  });

  test.each([
    ["nothing", ""],
    ["tabs and line breaks", "\t\r\n"],
    ["no-break and ideographic spaces", "\u00a0\u3000"],
    ["zero-width spaces", "\u200b\u2060\ufeff"],
    ["what a deleted emoji leaves behind", "\u200d\ufe0f"],
    ["direction marks", "\u200f\u202a\u202c\u2068\u2069\u061c"],
    ["a soft hyphen", "\u00ad"],
    ["filler characters", "\u3164 \u2800"],
    ["the mark that dictation leaves behind", "\ufffc"],
  ])("a title of %s is blank", (_, title) => {
    expect(check({ title }).errors).toEqual({ title: "Enter a title." });
  });

  test.each([
    [`\u00a0 ${"a".repeat(80)}\r\n`, "a".repeat(80)],
    ["\u3000朝の\u3000散歩\u3000", "朝の\u3000散歩"],
    ["می\u200cدوم ", "می\u200cدوم"],
    ["Run \r\n\r\n 5 km\tat dawn", "Run 5 km at dawn"],
    ['<b>"50%"</b> \\n $&', '<b>"50%"</b> \\n $&'],
  ])("the pasted title %j is saved as %j", (pasted, title) => {
    expect(check({ title: pasted }).value?.title).toBe(title);
  });

  test("a note keeps its lines", () => {
    const { value } = check({ note: "\n- shoes\n\n- water \n" });
    expect(value.note).toBe("- shoes\n\n- water");
  });
});

describe("duration", () => {
  test.each([
    ["5", 5],
    [" 30 ", 30],
    ["720", 720],
  ])("%j is %i minutes", (durationMin, minutes) => {
    expect(check({ durationMin }).value.durationMin).toBe(minutes);
  });

  test.each(["4", "721", "30.5", "abc", "", "9".repeat(400)])(
    "case %# gets a message that says what is expected",
    (durationMin) => {
      expect(check({ durationMin })).toEqual({
        value: null,
        errors: { durationMin: expect.stringMatching(/whole.* 5 to 720/) },
      });
    },
  );
});

describe("date and time", () => {
  test.each([
    [{ date: "2027-05-02" }, "Choose today or a later day."],
    [{ date: "2028-02-31" }, "Choose a date."],
    [{ date: "" }, "Choose a date."],
    [{ startTime: "24:00" }, "Choose a time."],
    [{ startTime: "18:00:00" }, "Choose a time."],
  ])("a new activity cannot have %j", (fields, message) => {
    const errors = { [Object.keys(fields)[0]]: message };
    expect(check(fields)).toEqual({ value: null, errors });
  });

  test("a done activity can be edited, but keeps its date", () => {
    const done = activityOf({ date: "2027-05-01", status: "done" });
    expect(check({ title: "Jog" }, done).errors).toEqual({});
    expect(check({ date: TODAY }, done).errors.date).toMatch(/keeps its date/);
  });

  test.each([
    [TODAY, "09:10", TODAY, "09:30"],
    [TODAY, "09:20", TODAY, "10:00"],
    [TODAY, "23:50", TODAY, "23:59"],
    ["2027-05-01", "09:10", TODAY, "09:30"],
    ["2027-05-04", "23:50", "2027-05-04", "09:00"],
  ])("on %s at %s, a title is enough", (shown, time, date, startTime) => {
    const blank = blankDraft(shown, 15, contextAt(`${TODAY}T${time}`).now);
    expect(check({ ...blank, title: "Run" }).value).toMatchObject({
      date,
      startTime,
      reminderOffsetMin: 15,
    });
  });
});
