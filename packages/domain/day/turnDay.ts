import { settleActivities } from "../activity/activityStatus";
import type { Catalogue } from "../content/contentItem";
import { fillPicks } from "../content/dailyPicks";
import type { Records } from "../records/records";
import type { Day } from "./day";

/** Brings the records to `today`, forwards or backwards. Turning twice changes nothing. */
export function turnDay(
  records: Records,
  today: Day,
  catalogue: Catalogue,
): Records {
  const next = settleActivities(records, today);
  return records.settings.onboarded ? fillPicks(next, today, catalogue) : next;
}
