export function floorToSeconds(durationMs: number): number {
  return Math.floor(durationMs / 1000);
}
