import type { ReactElement } from "react";

import { CATEGORIES } from "@daylark/domain/activity/activitySchema";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import { View } from "react-native";

import { Banner } from "../common/Banner";
import { ChipChoice } from "../common/Chips";
import { FieldRow } from "../common/Labelled";
import { MomentField } from "../common/MomentField";
import { ReminderChoice } from "../common/ReminderChoice";
import { SwitchRow } from "../common/SwitchRow";
import { TextField } from "../common/TextField";
import { Txt } from "../common/Txt";
import type { EditorModel } from "./useEditorScreen";

export function EditorFields({
  existing,
  today,
  draft,
  errors,
  reminderHasPassed,
  calendar,
  edit,
}: EditorModel): ReactElement {
  const isDone = existing?.status === "done";
  return (
    <View className="gap-4">
      <TextField
        label="Title"
        placeholder="What will you do?"
        returnKeyType="done"
        value={draft.title}
        error={errors.title}
        onChangeText={(title) => edit({ title })}
      />
      <FieldRow>
        <MomentField
          mode="date"
          label="Date"
          value={draft.date}
          min={existing && existing.date < today ? existing.date : today}
          disabled={isDone}
          hint={isDone ? "Fixed once it is done." : undefined}
          error={errors.date}
          onChange={(date) => edit({ date })}
        />
        <MomentField
          mode="time"
          label="Start time"
          value={draft.startTime}
          error={errors.startTime}
          onChange={(startTime) => edit({ startTime })}
        />
      </FieldRow>
      <TextField
        label="Duration"
        aside="minutes"
        inputMode="numeric"
        returnKeyType="done"
        value={draft.durationMin}
        error={errors.durationMin}
        onChangeText={(durationMin) => edit({ durationMin })}
      />
      <View className="gap-2">
        <ReminderChoice
          label="Reminder"
          value={draft.reminderOffsetMin}
          onChange={(reminderOffsetMin) => edit({ reminderOffsetMin })}
        />
        {reminderHasPassed && (
          <Txt variant="caption" tone="muted">
            The time for this reminder has passed.
          </Txt>
        )}
      </View>
      <ChipChoice
        label="Category"
        options={CATEGORIES}
        chosen={[draft.category]}
        onChoose={(category) => edit({ category })}
      />
      <View className="gap-1">
        {/* Above the switch, which may be the last thing in view. */}
        {calendar.refusal && (
          <Banner icon={CalendarOff} text={calendar.refusal} />
        )}
        <SwitchRow
          label="Add to calendar"
          value={calendar.isOn}
          onChange={calendar.turn}
        />
      </View>
      <TextField
        multiline
        label="Note"
        aside="optional"
        value={draft.note}
        error={errors.note}
        onChangeText={(note) => edit({ note })}
      />
    </View>
  );
}
