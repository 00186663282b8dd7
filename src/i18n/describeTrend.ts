import type { TFunction } from 'i18next';
import { getElement } from '../domain/getElement';
import type { TrendPoint } from '../domain/results/RunStatistics';
import { formatDelta } from '../domain/time/formatDelta';

/** Returns the text alternative of the trend chart. `trend` has at least two points. */
export function describeTrend(t: TFunction, trend: readonly TrendPoint[]): string {
  const deltasSec = trend.map(({ deltaSec }) => deltaSec);
  return t('history.trend.summary', {
    runCount: trend.length,
    overCount: deltasSec.filter((deltaSec) => deltaSec > 0).length,
    first: formatDelta(getElement(deltasSec, 0)),
    last: formatDelta(getElement(deltasSec, trend.length - 1)),
    min: formatDelta(Math.min(...deltasSec)),
    max: formatDelta(Math.max(...deltasSec)),
  });
}
