import { z } from "zod";

import { daySchema, instantSchema, timeSchema } from "../day/day";
import { idSchema } from "../text/userText";

export const snapshotActivitySchema = z.object({
  id: idSchema,
  title: z.string(),
  time: timeSchema,
  timeLabel: z.string(),
});

export const snapshotDaySchema = z.object({
  date: daySchema,
  points: z.int(),
  goal: z.int(),
  quoteText: z.string(),
  quoteAuthor: z.string().nullable(),
  /** Stands in for the next activity once none is left. */
  idleText: z.string(),
  /** What is not done yet, soonest first. */
  activities: z.array(snapshotActivitySchema),
});
export type SnapshotDay = z.infer<typeof snapshotDaySchema>;

/** All that the widgets and the watch know. It holds no mood and no notes. */
export const widgetSnapshotSchema = snapshotDaySchema
  .pick({ date: true, points: true, goal: true, quoteText: true })
  .extend({
    nextActivityId: idSchema.nullable(),
    nextActivityTitle: z.string().nullable(),
    nextActivityTime: timeSchema.nullable(),
    pointsPerActivity: z.int(),
    /** Today and the coming days, so that a reader can turn over at midnight by itself. */
    days: z.array(snapshotDaySchema),
    /** The recent watch ticks that these figures already allow for. The watch adds its others. */
    appliedTicks: z.array(z.string()),
  });
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

export const watchTickSchema = z.object({
  actionId: idSchema,
  activityId: idSchema,
  doneAt: instantSchema,
});
export type WatchTick = z.infer<typeof watchTickSchema>;
