import { memo, type ReactElement } from "react";

import Clock from "lucide-react-native/icons/clock";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Panel } from "../common/Panel";
import { Txt } from "../common/Txt";
import { FeelingFields } from "./FeelingFields";
import { useMoodLogger } from "./useMoodLogger";

export const MoodLogger = memo(function MoodLogger(): ReactElement {
  const { canSave, showWhen, save, ...form } = useMoodLogger();
  return (
    <Panel>
      <Txt role="heading" aria-level={2} variant="strong">
        How are you feeling?
      </Txt>
      <FeelingFields {...form} />
      <View className="mt-1 flex-row flex-wrap gap-2">
        {!form.showsWhen && (
          <Button
            kind="secondary"
            icon={Clock}
            label="Earlier"
            name="Earlier date or time"
            onPress={showWhen}
          />
        )}
        <Button
          label="Save mood"
          disabled={!canSave}
          className="grow"
          onPress={save}
        />
      </View>
    </Panel>
  );
});
