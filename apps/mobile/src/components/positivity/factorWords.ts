import type { Category } from "@daylark/domain/activity/activitySchema";
import type {
  FactorFigures,
  MoodFactor,
} from "@daylark/domain/mood/moodFactors";
import { countOf } from "@daylark/domain/text/countOf";

export function activityOf(category: Category): string {
  return `${category === "Other" ? "an" : "a"} ${category} activity`;
}

/** Work, Sport and Health are both causes and categories, so the name says which is meant. */
export function factorName({ kind, name }: MoodFactor): string {
  if (kind === "plan") return "Finishing the day's plan";
  if (kind === "cause") return `Tagging ${name}`;
  return `Doing ${activityOf(name)}`;
}

export function linkTitle(link: FactorFigures): string {
  return `${factorName(link)} goes with ${link.difference > 0 ? "better" : "harder"} days`;
}

export function linkSize({ difference }: FactorFigures): string {
  const points = countOf(
    Math.max(1, Math.round(Math.abs(difference))),
    "point",
  );
  return `Your index is about ${points} ${difference > 0 ? "higher" : "lower"} than on similar days without it.`;
}

export function whatIsNeeded({ needWith, needWithout }: FactorFigures): string {
  const needs = [
    needWith > 0 && `${countOf(needWith, "more day")} with it`,
    needWithout > 0 && `${countOf(needWithout, "more day")} without`,
  ];
  return `Needs at least ${needs.filter(Boolean).join(" and ")}.`;
}
