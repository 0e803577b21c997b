/** The timestamp of a user action. It exceeds `previous` even if the clock was set back in between. */
export function getNextTimestamp(previous: number, now: number): number {
  return Math.max(previous + 1, now);
}
