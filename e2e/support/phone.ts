import {
  FIRST_SETTINGS,
  type Preferences,
} from "@daylark/domain/settings/settingsSchema";
import { createStorageStandIn } from "@daylark/test/storageStandIn";
import { type RecordLists, replaceRecords } from "@daylark/test/storedRecords";
import type { Page } from "@playwright/test";

import { TODAY } from "./records";

const NOW = `${TODAY}T09:00Z`;

type Launch = {
  /** An instant with its offset. The clock stands there until the test moves it. */
  now?: string;
  zone?: string;
};

type History = Partial<Omit<RecordLists, "settings">> & {
  settings?: Partial<Preferences>;
};

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** All that lies outside the screens: the clock, the zone, the storage and the stand-ins. */
export async function createPhone(page: Page) {
  // Playwright's own zone option cannot change while a page is open.
  const devtools = await page.context().newCDPSession(page);
  const setZone = (timezoneId: string) =>
    devtools.send("Emulation.setTimezoneOverride", { timezoneId });
  const shown = () => page.getByRole("heading", { level: 1 }).waitFor();
  const stored = () => page.evaluate(() => window.daylark.dump());
  const foreground = () =>
    page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

  async function onceSettled<T>(read: () => T) {
    await stored();
    return page.evaluate(read);
  }
  const scheduled = () => onceSettled(() => window.daylark.scheduled());

  async function launch({
    now = NOW,
    zone = "Europe/London",
    query = "",
  }: Launch & { query?: string } = {}) {
    await setZone(zone);
    await page.clock.setFixedTime(now);
    await page.goto(`/${query}`);
    await shown();
  }

  /** Starts the app again at once, as after a kill. */
  async function restart() {
    await page.reload();
    await shown();
  }

  return {
    launch,
    restart,
    stored,
    foreground,
    scheduled,
    /** Launches past onboarding, with this history stored. */
    async launchWith({ now = NOW, zone, ...history }: Launch & History = {}) {
      const storage = createStorageStandIn();
      const settings = {
        ...FIRST_SETTINGS,
        ...history.settings,
        onboarded: true,
      };
      await replaceRecords(storage, { ...history, settings }, now.slice(0, 10));
      // Filling the storage beforehand saves the second launch that `daylark.load` needs.
      const filling = await page.addInitScript((values) => {
        Object.assign(localStorage, values);
      }, Object.fromEntries(storage.values));
      await launch({ now, zone });
      await filling.dispose();
    },
    async relaunch() {
      await stored();
      await restart();
    },
    /** Time passes with the app open: its timers fire, and nothing else wakes it. */
    async stayOpenUntil(instant: string) {
      const gap = Date.parse(instant) - (await page.evaluate(() => Date.now()));
      await page.clock.setFixedTime(instant);
      await page.clock.fastForward(gap);
    },
    /** Time passes in the background, and the app then comes to the front. */
    async comeBackAt(instant: string) {
      await page.clock.setFixedTime(instant);
      await foreground();
      await stored();
    },
    async travelTo(zone: string) {
      await setZone(zone);
      await Promise.all([page.waitForEvent("load"), foreground()]);
      await shown();
    },
    pauseTimers: async () =>
      page.clock.pauseAt(await page.evaluate(() => Date.now())),
    reminders: async () =>
      (await scheduled()).filter(({ title }) => title !== "Good morning"),
    calendarEvents: () => onceSettled(() => window.daylark.calendarEvents()),
    snapshot: () => onceSettled(() => window.daylark.snapshot()),
    queueDone: (tick: unknown) =>
      page.evaluate((sent) => window.daylark.queueDone(sent), tick),
    setPermission: (...args: Parameters<Window["daylark"]["setPermission"]>) =>
      page.evaluate((sent) => window.daylark.setPermission(...sent), args),
  };
}
