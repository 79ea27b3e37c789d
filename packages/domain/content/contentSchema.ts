import { z } from "zod";

import { daySchema, instantSchema } from "../day/day";
import { idSchema } from "../text/userText";

export const dailyContentSchema = z.object({
  date: daySchema,
  quoteId: idSchema,
  tipId: idSchema,
  openedAt: instantSchema.nullable(),
});
export type DailyContent = z.infer<typeof dailyContentSchema>;

export const favoriteSchema = z.object({
  id: idSchema,
  contentId: idSchema,
  savedAt: instantSchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;
