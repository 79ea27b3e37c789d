import { useState } from "react";

import { POINT_RULES } from "@daylark/domain/score/points";
import { preferencesSchema } from "@daylark/domain/settings/settingsSchema";
import { typedNumber } from "@daylark/domain/text/wholeNumber";
import type { TextInputProps } from "react-native";

import type { LabelProps } from "./Labelled";

export type GoalField = {
  goal: number | undefined;
  field: LabelProps & TextInputProps;
};

/** The daily goal as typed. `goal` is undefined while the text is invalid. */
export function useGoalField(initial: number): GoalField {
  const [text, setText] = useState(String(initial));
  const { data, error } = preferencesSchema.shape.dailyGoal.safeParse(
    typedNumber(text),
  );
  return {
    goal: data,
    field: {
      label: "Daily goal",
      aside: "points",
      hint: `Each activity you complete earns ${POINT_RULES.activity_done.points}.`,
      error: error?.issues[0]?.message,
      inputMode: "numeric",
      returnKeyType: "done",
      value: text,
      onChangeText: setText,
    },
  };
}
