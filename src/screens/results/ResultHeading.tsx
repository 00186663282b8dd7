import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ResultBadge } from '../../components/ResultBadge';
import { SplitRow } from '../../components/SplitRow';
import { useStores } from '../../components/StoresContext';
import { getRunOutcome } from '../../domain/results/getRunOutcome';
import type { RunResult } from '../../domain/results/getRunResult';
import type { Run } from '../../domain/run/Run';
import { formatDuration } from '../../domain/time/formatDuration';
import { describeRunKind } from '../../i18n/describeRunKind';
import { joinDetails } from '../../i18n/joinDetails';

type ResultHeadingProps = { run: Run; result: RunResult };

export const ResultHeading = observer(function ResultHeading({
  run,
  result,
}: ResultHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { localeStore } = useStores();
  return (
    <View>
      <AppText colour="textSecondary">
        {joinDetails([run.plan.title, describeRunKind(t, run)])}
      </AppText>
      <SplitRow>
        <AppText variant="display">{formatDuration(result.durationSec)}</AppText>
        <ResultBadge result={{ ...result, outcome: getRunOutcome(result) }} />
      </SplitRow>
      <AppText variant="caption" colour="textSecondary">
        {joinDetails([
          t('results.target', { duration: formatDuration(result.targetSec) }),
          localeStore.formatDateTime(run.startedAt),
        ])}
      </AppText>
    </View>
  );
});
