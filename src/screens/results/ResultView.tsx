import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DeltaBadge } from '../../components/DeltaBadge';
import { Screen } from '../../components/Screen';
import { SplitRow } from '../../components/SplitRow';
import { useStores } from '../../components/StoresContext';
import { getRunResult } from '../../domain/results/getRunResult';
import { createRepeatSetup } from '../../domain/run/createRepeatSetup';
import type { StoredRun } from '../../domain/run/RunAnchor';
import { formatDuration } from '../../domain/time/formatDuration';
import { joinDetails } from '../../i18n/joinDetails';
import { useAppNavigation } from '../../navigation/routes';
import { useLaunchRun } from '../../navigation/useLaunchRun';
import { ResultActions } from './ResultActions';
import { SectionResultsCard } from './SectionResultsCard';
import { UndoEndBanner } from './UndoEndBanner';

export const ResultView = observer(function ResultView({
  storedRun,
}: {
  storedRun: StoredRun;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const launchRun = useLaunchRun();
  const { localeStore, talkStore } = useStores();
  const { run } = storedRun;
  const result = getRunResult(run);
  return (
    <Screen
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.screenTitles.History')}
            onPress={() => navigation.navigate('History', undefined, { pop: true })}
          />
          <Button
            label={t('results.runAgain')}
            onPress={() => void launchRun(createRepeatSetup(run, talkStore.findTalk(run.talkId)))}
          />
        </ButtonRow>
      }
    >
      <UndoEndBanner runId={run.id} />
      <View>
        <AppText colour="textSecondary">
          {joinDetails([
            run.plan.title,
            t(`common.modes.${run.mode}`),
            localeStore.formatDateTime(run.startedAt),
          ])}
        </AppText>
        <SplitRow>
          <AppText variant="display">{formatDuration(result.durationSec)}</AppText>
          {result.state === 'abandoned' ? (
            <Badge label={t('results.abandoned')} />
          ) : (
            <DeltaBadge deltaSec={result.deltaSec} />
          )}
        </SplitRow>
      </View>
      <SectionResultsCard sections={result.sections} />
      <ResultActions storedRun={storedRun} />
    </Screen>
  );
});
