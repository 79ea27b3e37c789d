import { MINUTE_MS } from "@daylark/domain/day/moment";
import { targetOf } from "@daylark/domain/reminder/notificationIds";
import type { HeadlessPorts, NotificationTap } from "@daylark/platform";

import { unchanged } from "../sync/workbench";
import type { UserActions } from "./actions";
import type { Engine } from "./engine";
import { addNotice, type SessionStore } from "./sessionState";

type Parts = {
  ports: HeadlessPorts;
  store: SessionStore;
  engine: Engine;
  actions: UserActions;
  launchZone: string;
};

/** Follows the clock, the foreground, the watch and tapped notifications. Returns the function that stops it. */
export function followPhone({
  ports,
  store,
  engine,
  actions,
  launchZone,
}: Parts): () => void {
  const { clock, device, scheduler, container } = ports;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function readClock(): Promise<void> {
    // Hermes keeps the zone it started in.
    if (clock.timeZone() !== launchZone) {
      const records = engine.records();
      if ((await engine.save()) && engine.records() === records)
        return device.restart();
    }
    await engine
      .change(unchanged)
      .catch(() =>
        addNotice(
          store,
          "Today's records could not be read. Daylark will try again in a minute.",
        ),
      );
  }

  function awaitNextMinute(): void {
    timer = setTimeout(
      () => {
        awaitNextMinute();
        if (device.isInForeground()) engine.track(readClock());
      },
      MINUTE_MS - (clock.now().getTime() % MINUTE_MS),
    );
  }

  async function wake(): Promise<void> {
    clearTimeout(timer);
    awaitNextMinute();
    store.setState({ uses24Hour: clock.uses24Hour() });
    await readClock();
    engine.catchUp();
  }

  async function open({ id, action }: NotificationTap): Promise<void> {
    const target = targetOf(id);
    // The day turns first, or turning it would undo the step to the reminder's day.
    await (target.kind === "reminder" && action === "done"
      ? actions.setDone(target.activityId, true)
      : engine.change(unchanged));
    store.setState(
      target.kind === "reminder"
        ? { wantedTab: "Today", shownDay: target.date }
        : { wantedTab: "Inspire" },
    );
  }

  awaitNextMinute();
  const subscriptions = [
    device.onForeground(() => void engine.track(wake())),
    container.onTick(engine.catchUp),
    scheduler.onTap((tap) => void engine.track(open(tap))),
  ];
  return () => {
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
