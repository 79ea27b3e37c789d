/** Pairs of texts whose sets of three-letter runs have a Dice coefficient of at least `threshold`. */
export function similarPairs(
  texts: readonly string[],
  threshold: number,
): string[][] {
  const entries = texts.map((text) => ({ text, runs: letterRuns(text) }));
  return entries.flatMap((a, index) => {
    const runs = [...a.runs];
    return entries
      .slice(index + 1)
      .filter((b) => {
        const shared = runs.filter((run) => b.runs.has(run)).length;
        return (2 * shared) / (a.runs.size + b.runs.size) >= threshold;
      })
      .map((b) => [a.text, b.text]);
  });
}

function letterRuns(text: string): Set<string> {
  const letters = text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z]/g, "");
  return new Set(
    Array.from(letters.slice(2), (_, start) => letters.slice(start, start + 3)),
  );
}
