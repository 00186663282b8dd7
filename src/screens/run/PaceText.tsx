import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../domain/time/formatDuration';
import type { RunFigures } from '../../stores/run/RunFigures';
import { StatusText } from './StatusText';

export const PaceText = observer(function PaceText({
  figures: { projectedOverrunSec },
}: {
  figures: RunFigures;
}): ReactElement {
  const { t } = useTranslation();
  const duration = formatDuration(Math.abs(projectedOverrunSec));
  const deviationKey = projectedOverrunSec > 0 ? 'run.pace.behind' : 'common.delta.under';
  return (
    <StatusText>
      {projectedOverrunSec === 0 ? t('run.pace.onPlan') : t(deviationKey, { duration })}
    </StatusText>
  );
});
