import { z } from "zod";

import { daySchema, instantSchema, timeSchema } from "../day/day";
import { idSchema, savedText, userText } from "../text/userText";

export const MOOD_VALUES = [1, 2, 3, 4, 5] as const;
export type MoodValue = (typeof MOOD_VALUES)[number];
export const MOOD_NAMES: Record<MoodValue, string> = {
  1: "Awful",
  2: "Bad",
  3: "Okay",
  4: "Good",
  5: "Great",
};

export const CAUSES = [
  "Work",
  "Family",
  "Health",
  "Sleep",
  "Sport",
  "Friends",
  "Money",
  "Other",
] as const;
export type Cause = (typeof CAUSES)[number];

/** What the user says. `date` and `time` are when it was felt, and travel never moves them. */
export const feelingSchema = z.object({
  value: z.literal(MOOD_VALUES, "Choose a face."),
  causes: z.array(z.enum(CAUSES)),
  note: userText("note", 300),
  date: daySchema,
  time: timeSchema,
});
export type Feeling = z.infer<typeof feelingSchema>;

export const moodEntrySchema = feelingSchema.extend({
  id: idSchema,
  note: savedText,
  recordedAt: instantSchema,
});
export type MoodEntry = z.infer<typeof moodEntrySchema>;
