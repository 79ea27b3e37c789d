import { useEffect, useState } from "react";

import type { Need } from "../../db/recordStore";
import { useServices, useSessionState } from "./services";

export type HistoryStatus = {
  isReady: boolean;
  hasFailed: boolean;
  retry(): void;
};

/** Loads earlier days into the records. Until it is ready, those days must not be taken for empty. */
export function useHistory(...needs: Need[]): HistoryStatus {
  const { session } = useServices();
  const wanted = JSON.stringify(needs);
  const isReady = useSessionState(() => session.holds(needs));
  const [failed, setFailed] = useState<string | null>(null);
  const hasFailed = failed === wanted;

  useEffect(() => {
    if (!isReady && !hasFailed)
      session.load(JSON.parse(wanted)).catch(() => setFailed(wanted));
  }, [session, wanted, isReady, hasFailed]);

  return { isReady, hasFailed, retry: () => setFailed(null) };
}
