import { expect, type Page } from "@playwright/test";

import { recordToasts } from "./recordToasts";

type Plan = {
  title?: string;
  date?: string;
  time?: string;
  duration?: string;
  note?: string;
  reminder?: string;
  category?: string;
  inCalendar?: true;
};

export type Screens = Awaited<ReturnType<typeof createScreens>>;

/** Finds controls as a screen reader does, and takes the steps that many tests share. */
export async function createScreens(page: Page) {
  const byRole =
    (role: Parameters<Page["getByRole"]>[0]) => (name: string | RegExp) =>
      page.getByRole(role, { name, exact: true });
  const button = byRole("button");
  const radio = byRole("radio");
  const tab = byRole("tab");
  const toggle = byRole("switch");
  // Screens that are out of sight stay in the document.
  const field = (label: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });
  const score = byRole("progressbar")("Daily score");
  const dialog = page.getByRole("dialog");
  const lastToast = await recordToasts(page);

  async function fillEditor(plan: Plan) {
    const typed = {
      Title: plan.title,
      Date: plan.date,
      "Start time": plan.time,
      Duration: plan.duration,
      Note: plan.note,
    };
    for (const [label, value] of Object.entries(typed))
      if (value !== undefined) await field(label).fill(value);
    for (const choice of [plan.reminder, plan.category])
      if (choice) await radio(choice).click();
    if (plan.inCalendar) {
      await toggle("Add to calendar").click();
      await expect(toggle("Add to calendar")).toBeChecked();
    }
  }

  async function save() {
    await button("Save").click();
    await expect(button("Save")).toBeHidden();
  }

  const expectLoaded = () =>
    expect(byRole("progressbar")("Loading")).toHaveCount(0);

  const answer = (name: string) =>
    dialog.getByRole("button", { name, exact: true }).click();

  return {
    button,
    radio,
    tab,
    toggle,
    field,
    score,
    dialog,
    checkbox: byRole("checkbox"),
    heading: byRole("heading"),
    chart: byRole("img"),
    alerts: page.getByRole("main").getByRole("alert"),
    notification: byRole("region")("Notification"),
    /** The activities on Today, or the entries on Mood. */
    rows: button(/^Edit /),
    text: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    id: (testId: string) => page.getByTestId(testId).filter({ visible: true }),
    /** The quote and the tip in view on Inspire. */
    dailyTexts: page.getByTestId("inspire.page").getByTestId("content.text"),
    fillEditor,
    save,
    answer,
    expectLoaded,
    async show(...tabs: string[]) {
      for (const name of tabs) await tab(name).click();
    },
    async plan(plan: Plan) {
      await button("Add activity").click();
      await fillEditor(plan);
      await save();
    },
    async edit(title: string, changes: Plan) {
      await button(`Edit ${title}`).click();
      await fillEditor(changes);
      await save();
    },
    async remove(row: string) {
      await button(`Edit ${row}`).click();
      await button("Delete").click();
      await answer("Delete");
      await expect(tab("Today")).toBeVisible();
    },
    async logMood(face: string) {
      await radio(face).check();
      await button("Save mood").click();
      await expect(radio(face)).not.toBeChecked();
    },
    async eraseAll() {
      await tab("Settings").click();
      await button("Erase all data").click();
      await field("Type DELETE to confirm").fill("DELETE");
      await answer("Erase");
      await expect(button("Get started")).toBeVisible();
    },
    expectScore: (points: number, goal = 50) =>
      expect(score).toHaveAttribute(
        "aria-valuetext",
        `${points} of ${goal} points`,
      ),
    /** Reads the markup, so that spoken labels and chart geometry are covered too. */
    async expectSoundFigures() {
      await expectLoaded();
      const markup = await page.getByRole("main").innerHTML();
      expect(
        markup.match(/NaN|Infinity|undefined|null|Invalid Date/g),
      ).toBeNull();
    },
    expectToast: (text: string) => expect.poll(lastToast).toBe(text),
  };
}
