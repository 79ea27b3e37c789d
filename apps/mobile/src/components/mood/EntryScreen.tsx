import { type ReactElement, useState } from "react";

import {
  checkFeeling,
  type FeelingDraft,
} from "@daylark/domain/mood/moodEntries";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { StackRoutes } from "../../navigation/routes";
import { FormPage } from "../common/FormPage";
import { Panel } from "../common/Panel";
import { useFormExit } from "../common/useFormExit";
import { useServices, useSessionState } from "../shell/services";
import { FeelingFields } from "./FeelingFields";

export function EntryScreen({
  route,
}: NativeStackScreenProps<StackRoutes, "Entry">): ReactElement {
  const { entry } = route.params;
  const { actions } = useServices().session;
  const now = useSessionState((state) => state.now);
  const [draft, setDraft] = useState<FeelingDraft>(entry);
  const exit = useFormExit(JSON.stringify(draft) !== JSON.stringify(entry));
  const { value, errors } = checkFeeling(draft, entry, now);

  return (
    <FormPage
      title="Edit mood"
      exit={exit}
      canSave={value !== null}
      onSave={() =>
        value &&
        exit.finish(() => actions.saveMood(entry.id, value), "Changes saved")
      }
      deletion={{
        title: "Delete this entry?",
        text: "It leaves your index, and any points it earned will be removed.",
        onConfirm: () =>
          exit.finish(() => actions.deleteMood(entry), "Entry deleted"),
      }}
    >
      <Panel>
        <FeelingFields
          showsWhen
          draft={draft}
          errors={errors}
          edit={(more) => setDraft((held) => ({ ...held, ...more }))}
        />
      </Panel>
    </FormPage>
  );
}
