import { catalogue } from "@daylark/catalogue";
import { expect, test } from "vitest";

import { openApp } from "../test/openApp";

function heart(app, i, favorite = true) {
  return app.act((actions) =>
    actions.setFavorite(catalogue.quotes[i].id, favorite),
  );
}

test.each([
  [
    "planning",
    [2, 4, 6, 8, 10, 10],
    (app, i) => app.save(`${i}`, { date: "2027-05-09" }),
  ],
  [
    "a backdated low mood",
    [3, 6, 9, 9],
    (app) => app.logMood(1, { date: "2026-12-24" }),
  ],
  [
    "opening Inspire",
    [2, 2],
    (app) => app.act((actions) => actions.openContent()),
  ],
  ["a favourite", [1, 2, 3, 4, 5, 5], heart],
])(
  "%s takes today's score through %j, and earns again tomorrow",
  async (_, scores, step) => {
    const app = await openApp("2027-05-03T09:00");
    expect(app.score()).toBe(0);
    for (const [i, score] of scores.entries()) {
      await step(app, i);
      await app.relaunchAt();
      expect(app.score()).toBe(score);
    }
    await app.returnAt("2027-05-04T09:00");
    await step(app, scores.length);
    expect(app.score()).toBe(scores[0]);
  },
);

test("deleting frees a place for the next action, not for an older record or an edit", async () => {
  const app = await openApp("2027-05-03T09:00");
  for (const id of "ABCDEF") await app.save(id);
  await app.remove("A");
  await app.save("F", { title: "Edited" });
  expect(app.score()).toBe(8);
  await app.save("G");
  await app.remove("F");
  expect(app.score()).toBe(10);
});

test("deleting takes a record's points from whichever months hold them", async () => {
  const app = await openApp("2027-01-20T09:00");
  await heart(app, 0);
  await app.returnAt("2027-02-20T09:00");
  await app.save("Race", { date: "2027-04-20" });
  await app.relaunchAt("2027-04-20T20:00");
  await app.tick("Race");
  await app.returnAt("2027-08-20T09:00");
  await app.relaunchAt();

  const { activities, scoreEvents } = await app.stored();
  expect(scoreEvents.map(({ points }) => points)).toEqual([1, 2, 10]);
  await app.act((actions) => actions.deleteActivity(activities[0]));
  await heart(app, 0, false);
  expect(await app.stored()).toMatchObject({
    activities: [],
    favorites: [],
    scoreEvents: [],
  });
});
