import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isBelowMinTargetShare } from '../domain/results/getRunOutcome';
import type { ResultTotals } from '../domain/results/getRunResult';
import { formatDuration } from '../domain/time/formatDuration';
import { Badge } from './Badge';
import { DeltaBadge } from './DeltaBadge';

export function ResultBadge({ result }: { result: ResultTotals }): ReactElement {
  const { t } = useTranslation();
  const deltaSec = result.durationSec - result.targetSec;
  if (result.state === 'abandoned') return <Badge label={t('results.outcomes.abandoned')} />;
  if (isBelowMinTargetShare(result)) {
    return <Badge label={t('results.endedEarlyBy', { duration: formatDuration(-deltaSec) })} />;
  }
  return <DeltaBadge deltaSec={deltaSec} />;
}
