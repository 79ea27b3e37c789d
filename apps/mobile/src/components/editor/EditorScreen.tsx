import type { ReactElement } from "react";

import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { ScrollView } from "react-native";

import type { StackRoutes } from "../../navigation/routes";
import { Button } from "../common/Button";
import { Chip } from "../common/Chips";
import { FormPage } from "../common/FormPage";
import { Group } from "../common/Group";
import { Panel } from "../common/Panel";
import { Txt } from "../common/Txt";
import { EditorFields } from "./EditorFields";
import { useEditorScreen } from "./useEditorScreen";

export function EditorScreen({
  route,
}: NativeStackScreenProps<StackRoutes, "Activity">): ReactElement {
  const editor = useEditorScreen(route.params);
  const { existing, routines, canSave } = editor;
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
      {routines.length > 0 && (
        <Group title="Recent">
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            className="-mx-4 -my-1"
            contentContainerClassName="gap-2 px-4"
          >
            {routines.map((routine) => (
              <Chip
                key={routine.id}
                label={routine.title}
                onPress={() => editor.fillFrom(routine)}
              />
            ))}
          </ScrollView>
        </Group>
      )}
      <EditorFields {...editor} />
    </FormPage>
  );
}
