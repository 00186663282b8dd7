import { parseDuration } from '../time/parseDuration';
import type { FieldResult } from './FieldResult';
import { MAX_DURATION_SEC, MIN_DURATION_SEC } from './Talk';

/** Parses `text` as a duration from `minSec` to `MAX_DURATION_SEC`, in seconds. */
export function validateDuration(text: string, minSec = MIN_DURATION_SEC): FieldResult<number> {
  const durationSec = parseDuration(text);
  if (durationSec === null) return { ok: false, error: { code: 'durationFormat' } };
  if (durationSec < minSec || durationSec > MAX_DURATION_SEC) {
    return { ok: false, error: { code: 'durationRange', minSec, maxSec: MAX_DURATION_SEC } };
  }
  return { ok: true, value: durationSec };
}
