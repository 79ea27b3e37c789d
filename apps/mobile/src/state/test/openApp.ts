import type { Preferences } from "@daylark/domain/settings/settingsSchema";
import {
  createPhoneStandIn,
  type PhoneStandIn,
} from "@daylark/test/phoneStandIn";
import { onTestFinished } from "vitest";

import { type AppSession, createAppSession } from "../session";
import { type Readings, readingsOf } from "./readings";
import { type UserSteps, userStepsOf } from "./userSteps";

type Start = Partial<Preferences> & { zone?: string; phone?: PhoneStandIn };

/** Times are local, such as "2027-02-12T17:00". Each step waits for its background work. */
type OpenApp = Readings &
  UserSteps & {
    phone: PhoneStandIn;
    session(): AppSession;
    /** Brings the app to the foreground, and restarts it if it asks to be. */
    returnAt(time?: string): Promise<void>;
    relaunchAt(time?: string): Promise<void>;
  };

/** A fresh install, onboarded at `firstTime` with the given settings. */
export async function openApp(
  firstTime: string,
  { zone, phone = createPhoneStandIn(), ...settings }: Start = {},
): Promise<OpenApp> {
  if (zone) process.env.TZ = zone;
  let running = createAppSession(phone);
  const session = (): AppSession => running;
  onTestFinished(() => running.stop());

  async function relaunchAt(time?: string): Promise<void> {
    running.stop();
    if (time) phone.clock.set(time);
    running = createAppSession(phone);
    await running.launch();
    await running.idle();
  }

  async function returnAt(time?: string): Promise<void> {
    const restarts = phone.device.restarts();
    if (time) phone.clock.set(time);
    phone.device.foreground();
    await running.idle();
    if (phone.device.restarts() > restarts) await relaunchAt();
  }

  const readings = readingsOf(phone, session);
  const steps = userStepsOf(phone, session, readings);
  await relaunchAt(firstTime);
  await steps.saveSettings({ ...settings, onboarded: true });
  return { ...readings, ...steps, phone, session, returnAt, relaunchAt };
}
