const TABLE = {
  done: [10, Number.POSITIVE_INFINITY],
  planned: [2, 5],
  mood: [3, 3],
  opened: [2, 1],
  favourite: [1, 5],
};

/** The rules for points and goals, kept in the plainest way. */
export function createScoreModel(firstGoal) {
  const reached = new Set();
  const goalChanges = [];
  let events = [];

  function score(day) {
    return events
      .filter((event) => event.day === day)
      .reduce((sum, { kind }) => sum + TABLE[kind][0], 0);
  }

  function goal(day, today) {
    const held = goalChanges.findLast(({ on }) => day >= today || on <= day);
    return held?.goal ?? firstGoal;
  }

  function check(day, today) {
    if (score(day) >= goal(day, today)) reached.add(day);
  }

  return {
    score,
    goal,
    reachedDays: () => [...reached].sort(),
    earn(kind, id, today, day = today) {
      const held = events.filter((it) => it.kind === kind && it.day === day);
      if (held.length < TABLE[kind][1]) events.push({ kind, id, day });
      check(day, today);
    },
    lose(id, kind) {
      events = events.filter(
        (it) => it.id !== id || (kind && it.kind !== kind),
      );
    },
    setGoal(next, today) {
      if (next === goal(today, today)) return;
      goalChanges.push({ goal: next, on: today });
      check(today, today);
    },
  };
}
