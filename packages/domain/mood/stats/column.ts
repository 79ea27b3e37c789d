// Plain loops: without a JIT they take half the time of array methods.

/** One number for each logged day. */
export type Column = number[];

export function dotProduct(left: Column, right: Column): number {
  let total = 0;
  for (let day = left.length - 1; day >= 0; day--) {
    total += (left[day] ?? 0) * (right[day] ?? 0);
  }
  return total;
}

export function subtractShare(from: Column, share: number, of: Column): Column {
  const rest = from.slice();
  for (let day = from.length - 1; day >= 0; day--) {
    rest[day] = (from[day] ?? 0) - share * (of[day] ?? 0);
  }
  return rest;
}

export function countSwitches(flags: Column): number {
  let switches = 0;
  for (let day = flags.length - 1; day > 0; day--) {
    if (flags[day] !== flags[day - 1]) switches++;
  }
  return switches;
}

/** Works `compute` out once for each column. */
export function perColumn<Result>(
  compute: (column: Column) => Result,
): (column: Column) => Result {
  const known = new Map<Column, Result>();
  return (column) => {
    const result = known.get(column) ?? compute(column);
    known.set(column, result);
    return result;
  };
}
