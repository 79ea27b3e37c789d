/** A stable, sorted copy. Hermes has no `toSorted`, and its `localeCompare` is slow. */
export function sortedBy<T>(
  items: readonly T[],
  keyOf: (item: T) => string | number,
): T[] {
  return [...items].sort((a, b) => {
    const left = keyOf(a);
    const right = keyOf(b);
    return left < right ? -1 : Number(left > right);
  });
}
