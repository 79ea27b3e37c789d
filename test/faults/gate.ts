import type { HeadlessPorts } from "@daylark/platform";

import type { Dice } from "./dice";

export const CALL_KINDS = [
  "read",
  "write",
  "calendar",
  "scheduler",
  "container",
] as const;
export type CallKind = (typeof CALL_KINDS)[number];

/** A port call that the app is waiting for. Its effect and its answer are separate moments. */
export type HeldCall = {
  kind: CallKind;
  label: string;
  /** Takes effect, at most once. With dice, a removal stops partway. */
  land(dice?: Dice): void;
  answer(): void;
  fail(): void;
};

type Method = (...args: unknown[]) => Promise<unknown>;
type SlowPort = "storage" | "calendar" | "scheduler" | "container";

function kindOf(port: SlowPort, method: string): CallKind {
  if (port !== "storage") return port;
  return method === "set" || method === "remove" ? "write" : "read";
}

/** Ports whose every call joins `held`, and does nothing until the test lets it. */
export function gatePorts(
  phone: HeadlessPorts,
  held: Set<HeldCall>,
): HeadlessPorts {
  function hold(port: SlowPort, name: string, method: Method): Method {
    return (...args) =>
      new Promise((resolve, reject) => {
        let result: Promise<unknown> | undefined;
        const call: HeldCall = {
          kind: kindOf(port, name),
          label: `${port}.${name} ${String(args[0] ?? "").slice(0, 60)}`,
          land(dice) {
            const [keys] = args;
            result ??=
              dice && Array.isArray(keys)
                ? method(keys.filter(() => dice.chance(0.7)))
                : method(...args);
            result.catch(() => {});
          },
          answer() {
            held.delete(call);
            call.land();
            resolve(result);
          },
          fail() {
            held.delete(call);
            reject(new Error(`${call.label} failed`));
          },
        };
        held.add(call);
      });
  }

  function gate<Port extends SlowPort>(port: Port): HeadlessPorts[Port] {
    return new Proxy(phone[port], {
      get(target, name: string) {
        const method = Reflect.get(target, name) as Method;
        return name.startsWith("on") ? method : hold(port, name, method);
      },
    });
  }

  return {
    ...phone,
    storage: gate("storage"),
    calendar: gate("calendar"),
    scheduler: gate("scheduler"),
    container: gate("container"),
  };
}
