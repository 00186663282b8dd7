import { formatDuration } from './formatDuration';

/** Formats `deltaSec` with its sign: `+1:10`, `−0:20` (U+2212) or `0:00`. */
export function formatDelta(deltaSec: number): string {
  if (deltaSec === 0) return formatDuration(0);
  return `${deltaSec > 0 ? '+' : '−'}${formatDuration(Math.abs(deltaSec))}`;
}
