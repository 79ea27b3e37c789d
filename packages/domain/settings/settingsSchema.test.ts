import { expect, test } from "vitest";

import { FIRST_SETTINGS, preferencesSchema } from "./settingsSchema";

test("the goal starts at 50 and the good morning at 07:30", () => {
  expect(preferencesSchema.parse(FIRST_SETTINGS)).toMatchObject({
    dailyGoal: 50,
    morningTime: "07:30",
    onboarded: false,
  });
});

test("a goal is a whole number from 10 to 500", () => {
  const accepted = [9, 10, 30.5, 500, 501, Number.NaN].filter(
    (goal) => preferencesSchema.shape.dailyGoal.safeParse(goal).success,
  );
  expect(accepted).toEqual([10, 500]);
});
