import { useRef, useState } from "react";

import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";

import type { Outcome } from "../../state/actions";
import { useConfirmation } from "../shell/useConfirmation";

export type FormExit = {
  /** Runs the form's last action once, however often it is tapped, and leaves if it worked. */
  finish(action: () => Promise<Outcome>, confirmation: string): Promise<void>;
  back(): void;
  isAsking: boolean;
  discard(): void;
  stay(): void;
};

/** Leaving a form, by any gesture, asks first while it has unsaved changes. */
export function useFormExit(hasChanges: boolean): FormExit {
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const isFinishing = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) =>
    isFinishing.current
      ? navigation.dispatch(data.action)
      : setHeld(data.action),
  );

  return {
    async finish(action, confirmation) {
      if (isFinishing.current) return;
      isFinishing.current = true;
      const outcome = await action();
      isFinishing.current = outcome !== null;
      if (!outcome) return;
      confirm(confirmation, outcome.points);
      navigation.goBack();
    },
    back: () => navigation.goBack(),
    isAsking: held !== null,
    discard() {
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
    stay: () => setHeld(null),
  };
}
