import type { Records } from "@daylark/domain/records/records";
import {
  type AppSession,
  createAppSession,
} from "@daylark/mobile/src/state/session";

import { createPhoneStandIn, type PhoneStandIn } from "../phoneStandIn";
import type { Dice } from "./dice";
import { type CallKind, gatePorts, type HeldCall } from "./gate";
import { createWitness, type Witness } from "./witness";

export const ZONES = [
  "Europe/London",
  "America/Los_Angeles",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
] as const;

// Just before the end of a month or a year, or a change of the clocks.
const STARTS = [
  "2027-01-30",
  "2027-03-27",
  "2027-10-30",
  "2027-12-31",
] as const;

/** The app from one launch until it is killed. */
type Run = {
  session: AppSession;
  held: Set<HeldCall>;
  failedReads: number;
  /** Something failed, or changed unannounced, so the app needs a foreground to catch up. */
  isBehind: boolean;
  wantsRestart: boolean;
  /** The records last compared with the model. */
  checked?: Records;
};

export type World = {
  phone: PhoneStandIn;
  run: Run;
  witness: Witness;
  dice: Dice;
  /** The phone's zone. As on Hermes, `Date` takes it up at the next launch. */
  zone: string;
  /** Calendar events before this day may have been placed in another zone. */
  travelledOn: string;
  /** The app has started in a new zone, and may not have stored that yet. */
  isArriving: boolean;
  failureRates: Partial<Record<CallKind, number>>;
  /** "unsure": it failed, and the user was told that it may yet happen. */
  erase: "no" | "asked" | "unsure" | "begun";
  /** The calendar events that an erase owned up to leaving, and one that is not Daylark's. */
  foreignEvents: Set<string>;
  note(what: string, detail?: string): void;
};

export type Step = [weight: number, take: (world: World) => unknown];

export function todayIn({ phone }: World): string {
  const now = phone.clock.now();
  const wallClock = now.getTime() - now.getTimezoneOffset() * 60_000;
  return new Date(wallClock).toISOString().slice(0, 10);
}

export function startRun(phone: PhoneStandIn, timeZone: () => string): Run {
  const held = new Set<HeldCall>();
  const restart = async (): Promise<void> => {
    run.wantsRestart = true;
  };
  const session = createAppSession({
    ...gatePorts(phone, held),
    clock: { ...phone.clock, timeZone },
    device: { ...phone.device, restart },
  });
  const run = {
    session,
    held,
    failedReads: 0,
    isBehind: false,
    wantsRestart: false,
  };
  session.launch();
  return run;
}

export function createWorld(dice: Dice, note: World["note"]): World {
  const phone = createPhoneStandIn();
  const start = `${dice.pick(STARTS)}T09:00:00.000Z`;
  const dentist = {
    id: "dentist",
    calendarId: "home",
    activityId: null,
    title: "Dentist",
    notes: "",
    start,
    end: start,
  };
  phone.clock.set(start);
  phone.calendar.state.setState({ events: { dentist } });
  const world: Omit<World, "run"> = {
    phone,
    witness: createWitness(),
    dice,
    zone: dice.pick(ZONES),
    travelledOn: "",
    isArriving: false,
    failureRates: {},
    erase: "no",
    foreignEvents: new Set([dentist.id]),
    note,
  };
  process.env.TZ = world.zone;
  return Object.assign(world, { run: startRun(phone, () => world.zone) });
}
