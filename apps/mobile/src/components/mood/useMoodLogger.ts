import { useRef, useState } from "react";

import { dayLabel } from "@daylark/domain/day/dayLabels";
import { type Moment, momentOf } from "@daylark/domain/day/moment";
import {
  checkFeeling,
  type FeelingDraft,
} from "@daylark/domain/mood/moodEntries";
import { Keyboard } from "react-native";

import { useServices, useSessionState } from "../shell/services";
import { useConfirmation } from "../shell/useConfirmation";
import type { FeelingForm } from "./FeelingFields";

type LoggerModel = FeelingForm & {
  showsWhen: boolean;
  canSave: boolean;
  showWhen(): void;
  save(): Promise<void>;
};

export function useMoodLogger(): LoggerModel {
  const {
    ports: { clock, device },
    session,
  } = useServices();
  const confirm = useConfirmation();
  const now = useSessionState((state) => state.now);
  // What was last sent to be saved, so that a double tap saves it once.
  const submitted = useRef<Partial<FeelingDraft>>(null);
  const [changes, setChanges] = useState<Partial<FeelingDraft>>({});
  const [showsWhen, setShowsWhen] = useState(false);

  function draftAt({ day, time }: Moment): FeelingDraft {
    return { value: null, causes: [], note: "", date: day, time, ...changes };
  }

  const draft = draftAt(now);
  const { value, errors } = checkFeeling(draft, undefined, now);
  return {
    draft,
    errors,
    showsWhen,
    canSave: value !== null,
    edit: (more) => setChanges((held) => ({ ...held, ...more })),
    showWhen: () => setShowsWhen(true),
    async save() {
      const moment = momentOf(clock.now());
      const feeling = checkFeeling(draftAt(moment), undefined, moment).value;
      if (!feeling || submitted.current === changes) return;
      submitted.current = changes;
      const outcome = await session.actions.saveMood(device.newId(), feeling);
      if (!outcome) {
        submitted.current = null;
        return;
      }
      Keyboard.dismiss();

      setChanges({});
      setShowsWhen(false);
      confirm(
        feeling.date === moment.day
          ? "Thanks for checking in"
          : `Saved for ${dayLabel(feeling.date, moment.day)}`,
        outcome.points,
      );
    },
  };
}
