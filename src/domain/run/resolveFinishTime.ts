import { MIN_DURATION_SEC } from '../talk/Talk';
import { floorToMinute, MINUTE_MS } from '../time/floorToMinute';
import type { TimeOfDay } from '../time/TimeOfDay';

export const MAX_FINISH_TIME_MINUTES = 180;

/** If the next occurrence of a time is further away, the previous one is nearer. */
const HALF_DAY_MS = 12 * 60 * MINUTE_MS;

export type FinishTimeResult =
  { ok: true; wallMs: number; targetSec: number } | { ok: false; reason: 'passed' | 'tooFar' };

export function getSecondsUntil(finishWallMs: number, wallMs: number): number {
  return Math.round((finishWallMs - wallMs) / 1000);
}

/** Tests each minute, because a local time occurs twice when daylight saving time ends. */
function findNextOccurrenceMs({ hour, minute }: TimeOfDay, wallMs: number): number | null {
  const nextMinuteMs = floorToMinute(wallMs) + MINUTE_MS;
  for (let timeMs = nextMinuteMs; timeMs <= wallMs + HALF_DAY_MS; timeMs += MINUTE_MS) {
    const date = new Date(timeMs);
    if (date.getHours() === hour && date.getMinutes() === minute) return timeMs;
  }
  return null;
}

/** Finds the next occurrence of `timeOfDay` after `wallMs`, which may be after midnight. */
export function resolveFinishTime(timeOfDay: TimeOfDay, wallMs: number): FinishTimeResult {
  const finishWallMs = findNextOccurrenceMs(timeOfDay, wallMs);
  if (finishWallMs === null) return { ok: false, reason: 'passed' };
  const targetSec = getSecondsUntil(finishWallMs, wallMs);
  if (targetSec < MIN_DURATION_SEC) return { ok: false, reason: 'passed' };
  if (targetSec > MAX_FINISH_TIME_MINUTES * 60) return { ok: false, reason: 'tooFar' };
  return { ok: true, wallMs: finishWallMs, targetSec };
}
