import { z } from "zod";

import { daySchema, instantSchema, timeSchema } from "../day/day";
import { idSchema, savedText, userText, visiblePart } from "../text/userText";
import { wholeNumber } from "../text/wholeNumber";

export const CATEGORIES = [
  "Work",
  "Sport",
  "Study",
  "Health",
  "Personal",
  "Other",
] as const;
export type Category = (typeof CATEGORIES)[number];

export const REMINDER_OFFSETS = [null, 0, 5, 15, 30, 60] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];
export const reminderOffsetSchema = z.literal(REMINDER_OFFSETS);

/** What the user decides about an activity. */
export const activityPlanSchema = z.object({
  title: userText("title", 80).refine(visiblePart, "Enter a title."),
  note: userText("note", 500),
  date: daySchema,
  startTime: timeSchema,
  durationMin: wholeNumber("minutes", 5, 720),
  reminderOffsetMin: reminderOffsetSchema,
  category: z.enum(CATEGORIES),
});
export type ActivityPlan = z.infer<typeof activityPlanSchema>;

export const dayActivitySchema = activityPlanSchema.extend({
  id: idSchema,
  title: savedText.min(1),
  note: savedText,
  status: z.enum(["planned", "done", "skipped"]),
  completedAt: instantSchema.nullable(),
  calendarEventId: z.string().nullable(),
  notificationId: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type DayActivity = z.infer<typeof dayActivitySchema>;
