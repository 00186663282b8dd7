import type { TFunction } from 'i18next';
import type { RunTotals } from '../domain/results/RunStatistics';

export function describeOnTimeRate(
  t: TFunction,
  { liveRunCount, onTimeRunCount }: RunTotals,
): { value: string; detail: string } {
  if (liveRunCount === 0) return { value: '–', detail: t('history.onTime.none') };
  return {
    value: t('results.percent', { percent: Math.round((100 * onTimeRunCount) / liveRunCount) }),
    detail: t('history.onTime.detail', { onTimeRunCount, count: liveRunCount }),
  };
}
