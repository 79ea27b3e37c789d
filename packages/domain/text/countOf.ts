const PLURALS: Record<string, string> = {
  activity: "activities",
  entry: "entries",
};

/** "1 entry", "3 entries", "2 more days" */
export function countOf(count: number, phrase: string): string {
  if (count === 1) return `1 ${phrase}`;
  return `${count} ${phrase.replace(/\w+$/, (noun) => PLURALS[noun] ?? `${noun}s`)}`;
}
