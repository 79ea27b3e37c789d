import type { ReactElement } from "react";

import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";

import type { StackRoutes } from "../../navigation/routes";
import { Button } from "../common/Button";
import { FormPage } from "../common/FormPage";
import { Panel } from "../common/Panel";
import { Txt } from "../common/Txt";
import { EditorFields } from "./EditorFields";
import { RecentActivities } from "./RecentActivities";
import { useEditorScreen } from "./useEditorScreen";

export function EditorScreen({
  route,
}: NativeStackScreenProps<StackRoutes, "Activity">): ReactElement {
  const editor = useEditorScreen(route.params);
  const { existing, canSave } = editor;
  const deletion = existing && {
    title: "Delete this activity?",
    text: `“${existing.title}” and any points it earned will be removed.`,
    onConfirm: editor.remove,
  };

  return (
    <FormPage
      title={existing ? "Edit activity" : "New activity"}
      exit={editor.exit}
      canSave={canSave}
      onSave={editor.save}
      deletion={deletion}
    >
      {existing?.status === "skipped" && (
        <Panel>
          <Txt variant="small">
            This one was skipped. Today is a fresh chance.
          </Txt>
          <Button
            icon={RotateCcw}
            label="Plan again today"
            disabled={!canSave}
            onPress={editor.planAgain}
          />
        </Panel>
      )}
      {!existing && (
        <RecentActivities
          plannedDate={editor.initialDate}
          categoryFilter={route.params.category}
          onSelect={editor.fillFrom}
        />
      )}
      <EditorFields {...editor} />
    </FormPage>
  );
}
