import type { Clock, Device } from "@daylark/platform";

export const browserDevice: Device = {
  newId: () => crypto.randomUUID(),
  isInForeground: () => document.visibilityState === "visible",
  onForeground(listener) {
    const notify = (): void => {
      if (browserDevice.isInForeground()) listener();
    };
    document.addEventListener("visibilitychange", notify);
    return () => document.removeEventListener("visibilitychange", notify);
  },
  // The developer panel holds the permissions, as the system's settings would.
  async openSettings() {
    const query = new URLSearchParams(location.search);
    query.set("panel", "");
    location.search = query.toString();
  },
  restart: async () => location.reload(),
  hideSplash() {},
};

export function returnToForeground(): void {
  document.dispatchEvent(new Event("visibilitychange"));
}

type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

const { hour12, locale } = Intl.DateTimeFormat(undefined, {
  hour: "numeric",
}).resolvedOptions();

export const browserLocale: Pick<Clock, "uses24Hour" | "firstWeekday"> = {
  uses24Hour: () => !hour12,
  firstWeekday: () =>
    ((new Intl.Locale(locale) as LocaleWithWeek).getWeekInfo?.().firstDay ??
      1) % 7,
};
