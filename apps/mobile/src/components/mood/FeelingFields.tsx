import type { ReactElement } from "react";

import type { FeelingDraft } from "@daylark/domain/mood/moodEntries";
import {
  CAUSES,
  type Cause,
  MOOD_NAMES,
  MOOD_VALUES,
} from "@daylark/domain/mood/moodSchema";
import { View } from "react-native";

import { MoodFace } from "../charts/MoodFace";
import { Cell } from "../common/Cell";
import { ChipChoice } from "../common/Chips";
import { FieldRow } from "../common/Labelled";
import { MomentField } from "../common/MomentField";
import { TextField } from "../common/TextField";
import { Touchable } from "../common/Touchable";
import { Txt } from "../common/Txt";
import { useCurrentDay } from "../shell/services";

export type FeelingForm = {
  draft: FeelingDraft;
  errors: Partial<Record<keyof FeelingDraft, string>>;
  edit(changes: Partial<FeelingDraft>): void;
};

export function FeelingFields({
  draft,
  errors,
  edit,
  showsWhen,
}: FeelingForm & { showsWhen: boolean }): ReactElement {
  const today = useCurrentDay();

  function toggle(cause: Cause): void {
    edit({
      causes: CAUSES.filter(
        (other) => draft.causes.includes(other) !== (other === cause),
      ),
    });
  }

  return (
    <View className="gap-4">
      <View
        role="radiogroup"
        aria-label="How you feel"
        className="-mx-1 flex-row flex-wrap"
      >
        {MOOD_VALUES.map((value) => (
          <Cell key={value} least={46}>
            <Touchable
              role="radio"
              aria-label={MOOD_NAMES[value]}
              aria-checked={value === draft.value}
              onPress={() => edit({ value })}
              className={`items-center gap-1 rounded-xl border-2 py-1.5 ${value === draft.value ? "border-accent bg-glow" : "border-card bg-card"}`}
            >
              <MoodFace value={value} size={40} />
              <Txt
                variant="caption"
                tone={value === draft.value ? "ink" : "muted"}
              >
                {MOOD_NAMES[value]}
              </Txt>
            </Touchable>
          </Cell>
        ))}
      </View>
      <ChipChoice
        multiple
        label="What's behind it?"
        options={CAUSES}
        chosen={draft.causes}
        onChoose={toggle}
      />
      <TextField
        multiline
        label="Note"
        aside="optional"
        value={draft.note}
        error={errors.note}
        onChangeText={(note) => edit({ note })}
      />
      {showsWhen && (
        <FieldRow>
          <MomentField
            mode="date"
            label="Date"
            max={today}
            value={draft.date}
            error={errors.date}
            onChange={(date) => edit({ date })}
          />
          <MomentField
            mode="time"
            label="Time"
            value={draft.time}
            error={errors.time}
            onChange={(time) => edit({ time })}
          />
        </FieldRow>
      )}
    </View>
  );
}
