import { z } from "zod";

export const deviceMarksSchema = z.object({
  /** The zone in which the calendar events were last placed. */
  timeZone: z.string().nullable(),
  /** Watch ticks that are applied but may still be in the queue. */
  appliedTicks: z.array(z.string()),
});
export type DeviceMarks = z.infer<typeof deviceMarksSchema>;
