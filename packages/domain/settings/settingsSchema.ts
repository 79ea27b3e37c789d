import { z } from "zod";

import { reminderOffsetSchema } from "../activity/activitySchema";
import { timeSchema } from "../day/day";
import { wholeNumber } from "../text/wholeNumber";

export const preferencesSchema = z.object({
  dailyGoal: wholeNumber("points", 10, 500),
  morningTime: timeSchema,
  morningEnabled: z.boolean(),
  defaultReminderMin: reminderOffsetSchema,
  calendarId: z.string().nullable(),
  onboarded: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const FIRST_SETTINGS: Preferences = {
  dailyGoal: 50,
  morningTime: "07:30",
  morningEnabled: true,
  defaultReminderMin: 15,
  calendarId: null,
  onboarded: false,
};
