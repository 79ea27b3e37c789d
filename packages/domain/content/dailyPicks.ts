import { randomLcg } from "d3-random";

import {
  type Day,
  type DayRange,
  dayNumber,
  daysIn,
  shiftDay,
} from "../day/day";
import { type ByDay, onDay, within } from "../records/byDay";
import { type Records, withRecord } from "../records/records";
import type { Catalogue, ContentItem } from "./contentItem";
import type { DailyContent } from "./contentSchema";

export const CAROUSEL_DAYS = 7;
export const DAYS_AHEAD = 7;
const NO_REPEAT_DAYS = 60;

export type DayContent = { quote?: ContentItem; tip?: ContentItem };

export function contentOn(
  picks: ByDay<DailyContent>,
  day: Day,
  { byId }: Catalogue,
): DayContent {
  const [pick] = onDay(picks, day);
  return pick
    ? { quote: byId.get(pick.quoteId), tip: byId.get(pick.tipId) }
    : {};
}

// Days are filled in any order, so a pick avoids its later neighbours too.
function neighbours(day: Day): DayRange {
  return {
    from: shiftDay(day, -NO_REPEAT_DAYS),
    to: shiftDay(day, NO_REPEAT_DAYS),
  };
}

function pickedRange(today: Day): DayRange {
  return {
    from: shiftDay(today, 1 - CAROUSEL_DAYS),
    to: shiftDay(today, DAYS_AHEAD),
  };
}

/** The earliest day whose pick `fillPicks` looks at. */
export function earliestRelevantPick(today: Day): Day {
  return neighbours(pickedRange(today).from).from;
}

function choose(
  items: readonly ContentItem[],
  used: Set<string>,
  draw: number,
): string {
  const fresh = items.filter(({ id }) => !used.has(id));
  const item = fresh[Math.floor(draw * fresh.length)];
  if (!item) throw new Error("The catalogue is too small to avoid repeats.");
  return item.id;
}

/** Gives each carousel day and each coming morning a quote and a tip from the catalogue. */
export function fillPicks(
  records: Records,
  today: Day,
  catalogue: Catalogue,
): Records {
  let next = records;
  for (const date of daysIn(pickedRange(today))) {
    const { quote, tip } = contentOn(next.dailyContent, date, catalogue);
    if (quote && tip) continue;
    const [stale] = onDay(next.dailyContent, date);
    const used = new Set(
      within(next.dailyContent, neighbours(date)).flatMap((pick) => [
        pick.quoteId,
        pick.tipId,
      ]),
    );
    const random = randomLcg(dayNumber(date));
    // The first draw is nearly the same for neighbouring seeds.
    random();
    const pick = {
      date,
      quoteId: quote?.id ?? choose(catalogue.quotes, used, random()),
      tipId: tip?.id ?? choose(catalogue.tips, used, random()),
      openedAt: stale?.openedAt ?? null,
    };
    next = withRecord(next, "dailyContent", pick, stale);
  }
  return next;
}
