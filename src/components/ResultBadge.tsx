import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RunResult } from '../domain/results/getRunResult';
import { Badge } from './Badge';
import { DeltaBadge } from './DeltaBadge';

type ResultBadgeProps = { result: Pick<RunResult, 'state' | 'durationSec' | 'targetSec'> };

export function ResultBadge({ result }: ResultBadgeProps): ReactElement {
  const { t } = useTranslation();
  return result.state === 'abandoned' ? (
    <Badge label={t('results.outcomes.abandoned')} />
  ) : (
    <DeltaBadge deltaSec={result.durationSec - result.targetSec} />
  );
}
