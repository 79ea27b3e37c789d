import type { Day } from "@daylark/domain/day/day";
import { FIRST_SETTINGS } from "@daylark/domain/settings/settingsSchema";
import {
  type AppSession,
  createAppSession,
} from "@daylark/mobile/src/state/session";
import type { HeadlessPorts } from "@daylark/platform";
import { onTestFinished } from "vitest";

import { createPhoneStandIn, type PhoneStandIn } from "./phoneStandIn";
import { type RecordLists, replaceRecords } from "./storedRecords";

/** Launches the app for the length of a test, and waits for its background work. */
export async function launchApp(phone: HeadlessPorts): Promise<AppSession> {
  const session = createAppSession(phone);
  onTestFinished(session.stop);
  await session.launch();
  await session.idle();
  return session;
}

/** A phone at noon whose storage holds a copy of `values`. */
export function phoneHolding(
  today: Day,
  values: Iterable<[string, string]>,
): PhoneStandIn {
  const phone = createPhoneStandIn();
  phone.clock.set(`${today}T12:00`);
  for (const [key, value] of values) phone.storage.values.set(key, value);
  return phone;
}

/** An onboarded phone with these records, on which the app has been opened today. */
export async function usedPhone(
  today: Day,
  lists: Partial<RecordLists> = {},
): Promise<PhoneStandIn> {
  const phone = phoneHolding(today, []);
  const settings = { ...FIRST_SETTINGS, onboarded: true };
  await replaceRecords(phone.storage, { settings, ...lists }, today);
  (await launchApp(phone)).stop();
  return phone;
}
