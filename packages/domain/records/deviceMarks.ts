import { z } from "zod";

import { daySchema } from "../day/day";

export const deviceMarksSchema = z.object({
  /** The zone in which the calendar events were last placed. */
  timeZone: z.string().nullable(),
  /** The day on which the app last found itself in another zone. */
  travelledOn: daySchema.optional(),
  /** Watch ticks that are applied but may still be in the queue. */
  appliedTicks: z.array(z.string()),
});
export type DeviceMarks = z.infer<typeof deviceMarksSchema>;
