import { expect, test } from "vitest";

import { daysIn, shiftDay } from "../day/day";
import { fileByDay } from "../records/byDay";
import { catalogue, contextAt, onboarded } from "../test/fixtures";
import { markContentOpened } from "./contentChanges";
import { fillPicks } from "./dailyPicks";

const TODAY = "2027-05-10";
const records = fillPicks(onboarded(), TODAY, catalogue);

test("the six days before and the seven ahead are stored, unopened", () => {
  expect(Object.values(records.dailyContent).flat()).toMatchObject(
    daysIn({ from: "2027-05-04", to: "2027-05-17" }).map((date) => ({
      date,
      quoteId: expect.stringMatching(/^quote/),
      tipId: expect.stringMatching(/^tip/),
      openedAt: null,
    })),
  );
});

test("the date decides the pick, wherever the phone is", () => {
  process.env.TZ = "Pacific/Kiritimati";
  expect(fillPicks(onboarded(), TODAY, catalogue)).toEqual(records);

  const later = fillPicks(onboarded(), "2027-05-11", catalogue);
  expect(later.dailyContent["2027-05-05"][0].quoteId).not.toBe(
    records.dailyContent["2027-05-04"][0].quoteId,
  );
});

test("a pick avoids all 60 days on either side, and no more", () => {
  const scarce = {
    ...catalogue,
    quotes: catalogue.quotes.slice(0, 121),
    tips: catalogue.tips.slice(0, 121),
  };
  for (const today of daysIn({ from: "2027-05-01", to: TODAY })) {
    const around = daysIn({
      from: shiftDay(today, -61),
      to: shiftDay(today, 61),
    })
      .filter((date) => date !== today)
      .map((date, i) => ({
        date,
        quoteId: `quote-${i % 121}`,
        tipId: `tip-${i % 121}`,
      }));
    const crowded = { ...onboarded(), dailyContent: fileByDay(around) };
    expect(fillPicks(crowded, today, scarce).dailyContent[today]).toMatchObject(
      [{ quoteId: "quote-0", tipId: "tip-0" }],
    );
  }
});

test("a quote that has left the catalogue is replaced, and the day stays opened", () => {
  const opened = markContentOpened(records, contextAt(`${TODAY}T09:00`));
  const [pick] = opened.dailyContent[TODAY];
  const byId = new Map(catalogue.byId);
  byId.delete(pick.quoteId);
  const quotes = catalogue.quotes.filter(({ id }) => byId.has(id));

  const next = fillPicks(opened, TODAY, { ...catalogue, quotes, byId });
  expect(next.dailyContent[TODAY]).toEqual([
    { ...pick, quoteId: expect.toBeOneOf(quotes.map(({ id }) => id)) },
  ]);
});
