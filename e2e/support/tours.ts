import { expect, type Page } from "@playwright/test";

import type { Phone } from "./phone";
import {
  completed,
  daysAgo,
  felt,
  goalReached,
  historyWithSportLink,
  planned,
  scored,
  TODAY,
  times,
} from "./records";
import type { Screens } from "./screens";
import { failReads, failWrites } from "./storageFaults";

type Tour = (visit: {
  page: Page;
  phone: Phone;
  ui: Screens;
  inspect(stop: string): Promise<void>;
}) => Promise<void>;

const LONG_WORD = "W".repeat(80);

/** Between them, these use the main flows and stop to inspect every screen, banner and dialog. */
export const TOURS: Record<string, Tour> = {
  async "onboarding and the empty screens"({ phone, ui, inspect }) {
    await phone.launch();
    await inspect("Onboarding");
    await phone.setPermission("notifications", "denied");
    await ui.button("Get started").click();
    await expect(ui.alerts).toBeVisible();
    await inspect("Today, with reminders off");
    await ui.id("today.index").click();
    await expect(ui.text("Nothing stands out yet")).toBeVisible();
    await inspect("Positivity");
    await ui.button("Log a mood").click();
    await inspect("Mood");
    await ui.show("Progress");
    await inspect("Diary");
  },

  async "Today and the editor"({ phone, ui, inspect }) {
    await phone.launchWith({
      settings: { dailyGoal: 10 },
      activities: [planned(LONG_WORD), planned("Read", { date: daysAgo(1) })],
    });
    await phone.setPermission("calendar", "denied");
    await ui.button("Add activity").click();
    await ui.fillEditor({ title: "Run", duration: "abc", category: "Sport" });
    await ui.toggle("Add to calendar").click();
    await expect(ui.alerts).toHaveCount(2);
    await inspect("New activity, with errors");
    await ui.button("Back").click();
    await expect(ui.dialog).toBeVisible();
    await inspect("Discard dialog");
    await ui.answer("Cancel");
    await ui.fillEditor({ duration: "45" });
    await ui.save();
    await ui.checkbox("Run").click();
    await ui.expectScore(12, 10);
    await inspect("Today, celebrating");
    await ui.button(`Edit ${LONG_WORD}`).click();
    await ui.button("Delete").click();
    await expect(ui.dialog).toBeVisible();
    await inspect("Delete dialog");
    await ui.answer("Delete");
    await ui.button("Previous day").click();
    await ui.button("Edit Read").click();
    await inspect("A skipped activity");
    await ui.button("Plan again today").click();
    await expect(ui.rows).toHaveText([/^Run/, /^Read/]);
  },

  async Mood({ phone, ui, inspect }) {
    await phone.launchWith({
      moods: [
        felt(1, daysAgo(1), {
          note: LONG_WORD,
          causes: ["Work", "Family", "Health", "Friends"],
        }),
      ],
    });
    await ui.show("Mood");
    await ui.logMood("Great");
    await ui.button("Earlier date or time").click();
    await ui.radio("Good").check();
    await ui.checkbox("Sleep").check();
    await ui.show("30 days");
    await ui.button("Tap a day to look closer").click();
    await inspect("Mood, with a day picked");
    await ui.button(/^Edit Awful/).click();
    await inspect("Edit mood");
    await ui.button("Delete").click();
    await expect(ui.dialog).toBeVisible();
    await inspect("Delete dialog");
    await ui.answer("Delete");
    await expect(ui.id("mood.index")).toHaveText("100");
  },

  async Positivity({ phone, ui, inspect }) {
    await phone.launchWith(historyWithSportLink());
    await ui.id("today.index").click();
    await ui.button("How this is worked out").click();
    await expect(ui.id("positivity.link")).toBeVisible();
    await inspect("7 days, with a link");
    await ui.show("365 days");
    await expect(ui.button(/^January 2027/)).toBeVisible();
    await inspect("365 days");
    await ui.button(/^January 2027/).click();
    await ui.button(/^31 Jan/).click();
    await expect(ui.id("mood.day")).toContainText("Read");
    await inspect("A month, with a day picked");
  },

  async "Inspire and Progress"({ phone, ui, inspect }) {
    await phone.launchWith({
      activities: [
        completed(LONG_WORD, { category: "Personal" }),
        planned("Read", { date: daysAgo(1) }),
        planned("Run"),
      ],
      moods: [felt(1, TODAY, { note: LONG_WORD })],
      scoreEvents: times(17, (ago) => scored(daysAgo(ago), 20 + 9 * ago)),
      achievements: [goalReached(daysAgo(4)), goalReached(daysAgo(5))],
    });
    await ui.show("Inspire");
    await ui.button("Save to favourites").first().click();
    await inspect("Inspire");
    await ui.button("Favourites").click();
    await expect(ui.button("Remove from favourites").first()).toBeVisible();
    await inspect("Favourites");
    await ui.button("Back").click();
    await ui.show("Progress");
    for (const [view, content] of Object.entries({
      Diary: "diary",
      Stats: "stats.rate",
      "Today report": "report.total",
      Monthly: "monthly.points",
    })) {
      await ui.show(view);
      await expect(ui.id(content)).toBeVisible();
      await inspect(view);
    }
  },

  async "Settings and storage trouble"({ page, phone, ui, inspect }) {
    await phone.launchWith();
    const mendReads = await failReads(page, "settings");
    await phone.restart();
    await inspect("A failed read");
    await mendReads();
    await ui.button("Retry").click();
    await ui.show("Settings");
    const mendWrites = await failWrites(page);
    await ui.radio("30 min").click();
    await expect(ui.alerts).toBeVisible();
    await inspect("Settings, with a failed write");
    await mendWrites();
    await phone.foreground();
    await expect(ui.alerts).toBeHidden();
    await ui.button("Erase all data").click();
    await ui.field("Type DELETE to confirm").fill("DELETE");
    await inspect("Erase dialog");
    await ui.answer("Erase");
    await expect(ui.button("Get started")).toBeVisible();
  },
};
