import type { ReactElement } from "react";

import { Keyboard } from "react-native";

import { Button } from "../common/Button";
import { Panel } from "../common/Panel";
import { TextField } from "../common/TextField";
import { useGoalField } from "../common/useGoalField";
import { useConfirmation } from "../shell/useConfirmation";
import type { SettingProps } from "./settingProps";

export function GoalPanel({ settings, save }: SettingProps): ReactElement {
  const confirm = useConfirmation();
  const { goal, field } = useGoalField(settings.dailyGoal);
  const isNew = goal !== undefined && goal !== settings.dailyGoal;

  // Not on every key: "10" on the way to "100" could reach the goal for good.
  async function commit(): Promise<void> {
    if (isNew && (await save({ dailyGoal: goal })))
      confirm(`Your goal is now ${goal} points`);
  }

  return (
    <Panel>
      <TextField
        {...field}
        onBlur={commit}
        button={
          <Button
            label="Save"
            disabled={!isNew}
            onPress={() => commit().then(Keyboard.dismiss)}
          />
        }
      />
    </Panel>
  );
}
