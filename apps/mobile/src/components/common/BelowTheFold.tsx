import { type ReactNode, useDeferredValue } from "react";

import { Waiting } from "./Waiting";

/** Mounts its children just after the screen's first paint, so that opening it does not wait for them. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : <Waiting />;
}
