import type { TFunction } from 'i18next';
import { formatDuration } from '../domain/time/formatDuration';

/** Returns "0:42 over", "0:15 to spare" or "On time" for a difference from the target. */
export function describeDelta(t: TFunction, deltaSec: number): string {
  if (deltaSec === 0) return t('common.delta.exact');
  const duration = formatDuration(Math.abs(deltaSec));
  return t(deltaSec > 0 ? 'common.delta.over' : 'common.delta.under', { duration });
}
