const LEAD = "Planned in Daylark";

function markOf(activityId: string): string {
  return `${LEAD} (${activityId})`;
}

/** The mark goes in the notes, the only free field that both platforms have. */
export function withMark(notes: string, activityId: string): string {
  return [notes, markOf(activityId)].filter(Boolean).join("\n\n");
}

/** Only the last mark counts: the user's note may quote another event's. */
export function hasMark(
  event: { notes: string | null },
  activityId: string,
): boolean {
  const notes = event.notes ?? "";
  return notes.startsWith(markOf(activityId), notes.lastIndexOf(LEAD));
}
