import { type ReactElement, useState } from "react";

import { Button } from "../common/Button";
import { Panel } from "../common/Panel";
import { Question } from "../common/Question";
import { TextField } from "../common/TextField";
import { Txt } from "../common/Txt";
import { useServices } from "../shell/services";

export function ErasePanel(): ReactElement {
  const { eraseAll } = useServices().session;
  // Null while the dialog is closed.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <Panel>
      <Txt variant="small" tone="muted">
        Everything is kept on this phone, and in the phone's own backup if you
        use one. Daylark sends nothing anywhere.
      </Txt>
      <Button
        kind="warning"
        label="Erase all data"
        onPress={() => setTyped("")}
      />
      {typed !== null && (
        <Question
          title="Erase all data?"
          text="This removes every activity, mood, score, favourite and setting, along with Daylark's reminders and calendar events. It cannot be undone."
          confirm="Erase"
          canConfirm={typed.trim() === "DELETE"}
          onCancel={() => setTyped(null)}
          onConfirm={() => {
            setTyped(null);
            eraseAll();
          }}
        >
          <TextField
            label="Type DELETE to confirm"
            hint="In capital letters."
            autoCapitalize="characters"
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
          />
        </Question>
      )}
    </Panel>
  );
}
