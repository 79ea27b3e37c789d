import type { Locator } from "@playwright/test";

import { daysAgo, planned } from "./support/records";
import { stallWrites, storedText } from "./support/storageFaults";
import { expect, test } from "./support/test";

const DOUBLE_TAPS = {
  "a double tap": (button: Locator) => button.dblclick(),
  "two taps within one frame": (button: Locator) =>
    button.evaluate((element: HTMLElement) => {
      element.click();
      element.click();
    }),
};

for (const [gesture, tapTwice] of Object.entries(DOUBLE_TAPS)) {
  test.describe(`while writes are slow, ${gesture}`, () => {
    for (const { button, wayIn } of [
      { button: "Save", wayIn: ["Add activity"] },
      { button: "Plan again today", wayIn: ["Previous day", "Edit Read"] },
    ]) {
      test(`on ${button} makes one activity, reminder, event and award`, async ({
        page,
        phone,
        ui,
      }) => {
        await phone.launchWith({
          activities: [planned("Read", { date: daysAgo(1) })],
        });
        for (const step of wayIn) await ui.button(step).click();
        await ui.fillEditor({ title: "Read on", inCalendar: true });
        const finishWrites = await stallWrites(page);
        await tapTwice(ui.button(button));
        await expect(ui.rows).toHaveText([/Read on/]);
        await ui.expectScore(2);
        await expect(ui.checkbox("Read on")).not.toBeChecked();
        expect((await storedText(page)).activities).not.toContain("Read on");

        await finishWrites();
        expect(await phone.stored()).toMatchObject({
          activities: [{ title: "Read" }, { title: "Read on" }],
          scoreEvents: [{ points: 2 }],
        });
        expect(await phone.reminders()).toHaveLength(1);
        expect(await phone.calendarEvents()).toHaveLength(1);
      });
    }

    test("on Save mood makes one entry and award", async ({
      page,
      phone,
      ui,
    }) => {
      await phone.launchWith();
      await ui.show("Mood");
      await ui.radio("Good").check();
      const finishWrites = await stallWrites(page);
      await tapTwice(ui.button("Save mood"));
      await expect(ui.rows).toHaveCount(1);
      await ui.expectToast("Thanks for checking in · +3 points");

      await finishWrites();
      expect(await phone.stored()).toMatchObject({
        moods: [{ value: 4 }],
        scoreEvents: [{ points: 3 }],
      });
    });
  });
}
