import { WEEKDAYS, weekdayOf, weekFrom } from "../day/day";
import type { MoodEntry } from "./moodSchema";
import { type MoodSummary, summariseMoods } from "./moodSummary";

export type MoodGroup = MoodSummary & { name: string; isThin: boolean };

/** A group that rests on fewer days than this is drawn thin. */
export const SOLID_GROUP_DAYS = 4;

const DAY_PARTS = ["Morning", "Afternoon", "Evening", "Night"];

function dayPartOf(time: string): string {
  if (time < "05:00" || time >= "22:00") return "Night";
  if (time < "12:00") return "Morning";
  return time < "17:00" ? "Afternoon" : "Evening";
}

function groupsOf(
  entries: readonly MoodEntry[],
  names: readonly string[],
  nameOf: (entry: MoodEntry) => string | undefined,
): MoodGroup[] {
  const members = new Map<string | undefined, MoodEntry[]>(
    names.map((name) => [name, []]),
  );
  for (const entry of entries) members.get(nameOf(entry))?.push(entry);
  return names.map((name) => {
    const summary = summariseMoods(members.get(name) ?? []);
    return { ...summary, name, isThin: summary.days < SOLID_GROUP_DAYS };
  });
}

export function moodByWeekday(
  entries: readonly MoodEntry[],
  firstWeekday: number,
): MoodGroup[] {
  return groupsOf(
    entries,
    weekFrom(firstWeekday),
    ({ date }) => WEEKDAYS[weekdayOf(date)],
  );
}

export function moodByDayPart(entries: readonly MoodEntry[]): MoodGroup[] {
  return groupsOf(entries, DAY_PARTS, ({ time }) => dayPartOf(time));
}
