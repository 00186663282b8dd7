export const MINUTE_MS = 60_000;

/** Returns the start of the minute that contains `wallMs`, in milliseconds. */
export function floorToMinute(wallMs: number): number {
  return wallMs - (wallMs % MINUTE_MS);
}
