import pLimit from "p-limit";

/** Never runs `task` twice at once. Calls made during a run share one more run after it. */
export function oneAtATime<T>(task: () => Promise<T>): () => Promise<T> {
  const inTurn = pLimit(1);
  let waiting: Promise<T> | null = null;
  return () => {
    waiting ??= inTurn(() => {
      waiting = null;
      return task();
    });
    return waiting;
  };
}
