import { z } from "zod";

import { daySchema } from "../day/day";
import { idSchema } from "../text/userText";

/** A calendar change that is owed. It is stored with the edit, so a kill or a failure cannot lose it. */
export const calendarJobSchema = z.object({
  activityId: idSchema,
  eventId: z.string().nullable(),
  /** Whether the activity should have an event. */
  wanted: z.boolean(),
  /** The event was switched off and on again, so it may be gone, and a new one takes its place. */
  afresh: z.boolean().optional(),
  /** The dates on which an interrupted attempt may have left an event. */
  dates: z.array(daySchema),
  /** Whether the user was told that it failed. */
  explained: z.boolean(),
});
export type CalendarJob = z.infer<typeof calendarJobSchema>;
