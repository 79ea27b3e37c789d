import { z } from "zod";

import { daySchema } from "../day/day";
import { idSchema } from "../text/userText";

export const POINT_SOURCES = [
  "activity_done",
  "activity_planned",
  "mood_logged",
  "content_opened",
  "favorite_saved",
] as const;
export type PointSource = (typeof POINT_SOURCES)[number];

export const scoreEventSchema = z.object({
  id: idSchema,
  date: daySchema,
  source: z.enum(POINT_SOURCES),
  points: z.int(),
  refId: z.string(),
});
export type ScoreEvent = z.infer<typeof scoreEventSchema>;

export const achievementSchema = z.object({
  id: idSchema,
  type: z.enum([
    "goal_reached",
    "streak_3",
    "streak_7",
    "streak_30",
    "first_activity",
  ]),
  date: daySchema,
});
export type Achievement = z.infer<typeof achievementSchema>;

/** The little that today's rules need to know about all earlier days. */
export const goalLogSchema = z.object({
  /** For each month, a bit for each day on which the goal was reached; bit 0 is the 1st. */
  reached: z.record(z.string(), z.int()),
  /** Goals since replaced, oldest first. Each held on the days before `before`. */
  earlierGoals: z.array(z.object({ before: daySchema, goal: z.int() })),
  hasFirstActivity: z.boolean(),
});
export type GoalLog = z.infer<typeof goalLogSchema>;
