import type { ChangeContext, Records } from "../records/records";
import { checkGoal } from "../score/awards";
import { withGoalRetired } from "../score/dailyGoal";
import { type Preferences, preferencesSchema } from "./settingsSchema";

export function changeSettings(
  records: Records,
  changes: Partial<Preferences>,
  context: ChangeContext,
): Records {
  const settings = preferencesSchema.parse({ ...records.settings, ...changes });
  if (
    !records.settings.onboarded ||
    settings.dailyGoal === records.settings.dailyGoal
  ) {
    return { ...records, settings };
  }
  const goalLog = withGoalRetired(records, context.now.day);
  return checkGoal({ ...records, settings, goalLog }, context.now.day, context);
}
