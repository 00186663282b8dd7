import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResultTotals } from '../domain/results/RunSummary';
import { formatDuration } from '../domain/time/formatDuration';
import { Badge } from './Badge';
import { DeltaBadge } from './DeltaBadge';

export function ResultBadge({ result }: { result: ResultTotals }): ReactElement {
  const { t } = useTranslation();
  const deltaSec = result.durationSec - result.targetSec;
  if (result.outcome === 'abandoned') return <Badge label={t('results.outcomes.abandoned')} />;
  if (result.outcome === 'endedEarly' && deltaSec < 0) {
    return <Badge label={t('results.endedEarlyBy', { duration: formatDuration(-deltaSec) })} />;
  }
  return <DeltaBadge deltaSec={deltaSec} />;
}
