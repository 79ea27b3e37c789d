import { planned } from "./support/records";
import { storedText } from "./support/storageFaults";
import { expect, test } from "./support/test";

for (const sample of ["90d", "1y", "10y"]) {
  test(`with ${sample} of history the screens agree on the index and never show NaN`, async ({
    phone,
    ui,
  }) => {
    await phone.launch({ query: `?sample=${sample}` });
    await expect(ui.id("today.index")).toHaveText(/^\d+$/);
    const index = await ui.id("today.index").innerText();
    await ui.show("Mood");
    await expect(ui.id("mood.index")).toHaveText(index);
    await ui.id("mood.index").click();
    await expect(ui.id("positivity.index")).toHaveText(index);
    await expect(ui.id("positivity.factor").first()).toBeVisible();
    await ui.button("How this is worked out").click();
    for (const period of [7, 30, 90, 365]) {
      await ui.show(`${period} days`);
      await expect(
        ui.heading(`Against the ${period} days before`),
      ).toBeVisible();
      await expect(
        ui.id("positivity.trend").locator("circle").first(),
      ).toBeVisible();
      await ui.expectSoundFigures();
    }

    await ui.button("Back").click();
    await ui.show("Progress");
    for (const view of ["Stats", "30 days", "Monthly"]) {
      await ui.show(view);
      await expect(ui.id("score.chart").locator("rect").first()).toBeVisible();
      await ui.expectSoundFigures();
    }
  });
}

test("a sample leaves stored data alone, even when it is changed and erased", async ({
  page,
  phone,
  ui,
}) => {
  await phone.launchWith({ activities: [planned("My own plan")] });
  await phone.stored();
  const before = await storedText(page);

  await phone.launch({ query: "?sample=90d" });
  await ui.plan({ title: "Only in the sample", inCalendar: true });
  await expect(ui.checkbox("Only in the sample")).toBeVisible();
  await expect(ui.checkbox("My own plan")).toBeHidden();
  await ui.eraseAll();
  expect(await storedText(page)).toEqual(before);

  await phone.launch();
  await expect(ui.rows).toHaveText([/My own plan/]);
});

test("daylark.load replaces what is stored", async ({ page, phone, ui }) => {
  await phone.launchWith({ activities: [planned("Before")] });
  const records = { ...(await phone.stored()), activities: [planned("After")] };
  await page.evaluate((lists) => window.daylark.load(lists), records);
  await phone.restart();
  await expect(ui.rows).toHaveText([/^After/]);
});
