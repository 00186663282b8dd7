import dayjs from 'dayjs';
import { MIN_DURATION_SEC } from '../talk/Talk';
import type { TimeOfDay } from '../time/TimeOfDay';

export const MAX_FINISH_TIME_MINUTES = 180;

const HALF_DAY_SEC = 12 * 3600;

export type FinishTimeResult =
  { ok: true; wallMs: number; targetSec: number } | { ok: false; reason: 'passed' | 'tooFar' };

export function getSecondsUntil(finishWallMs: number, wallMs: number): number {
  return Math.round((finishWallMs - wallMs) / 1000);
}

/** Finds the next occurrence of `timeOfDay` after `wallMs`, which may be after midnight. */
export function resolveFinishTime({ hour, minute }: TimeOfDay, wallMs: number): FinishTimeResult {
  const getOccurrenceMs = (dayOffset: number): number =>
    dayjs(wallMs).add(dayOffset, 'day').hour(hour).minute(minute).startOf('minute').valueOf();
  const finishWallMs = getOccurrenceMs(0) > wallMs ? getOccurrenceMs(0) : getOccurrenceMs(1);
  const targetSec = getSecondsUntil(finishWallMs, wallMs);

  // A next occurrence over half a day away means that the previous one is nearer.
  if (targetSec < MIN_DURATION_SEC || targetSec > HALF_DAY_SEC) {
    return { ok: false, reason: 'passed' };
  }
  if (targetSec > MAX_FINISH_TIME_MINUTES * 60) return { ok: false, reason: 'tooFar' };
  return { ok: true, wallMs: finishWallMs, targetSec };
}
