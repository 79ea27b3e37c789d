import fc from "fast-check";
import { expect, test } from "vitest";

import { fileByDay, within } from "../records/byDay";
import { NO_RECORDS } from "../records/records";
import { activityOf, catalogue, onboarded } from "../test/fixtures";
import { ALL_TIME, shiftDay } from "./day";
import { turnDay } from "./turnDay";

const anyDay = fc.nat(8).map((by) => shiftDay("2027-02-25", by));
const anyActivity = fc
  .record({
    date: anyDay,
    status: fc.constantFrom("planned", "done", "skipped"),
  })
  .map((fields) => activityOf({ ...fields, note: fields.status }));

test("whichever way the day turns, what is not done is skipped exactly when its date has passed", () => {
  fc.assert(
    fc.property(fc.array(anyActivity), fc.array(anyDay), (list, days) => {
      let records = { ...onboarded(), activities: fileByDay(list) };
      for (const today of days) {
        const picks = records.dailyContent;
        records = turnDay(records, today, catalogue);

        const turned = within(records.activities, ALL_TIME);
        expect(turned).toHaveLength(list.length);
        for (const { date, status, note: first } of turned) {
          const open = date < today ? "skipped" : "planned";
          expect(status).toBe(first === "done" ? "done" : open);
        }
        expect(records.dailyContent).toMatchObject(picks);
        expect(records.scoreEvents).toEqual({});
        expect(turnDay(records, today, catalogue)).toBe(records);
      }
    }),
  );
});

test("nothing is picked before onboarding", () => {
  expect(turnDay(NO_RECORDS, "2027-02-25", catalogue)).toBe(NO_RECORDS);
});
