import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/Screen';
import { useStores } from '../../components/StoresContext';
import { getRunResult } from '../../domain/results/getRunResult';
import { createRepeatSetup } from '../../domain/run/createRepeatSetup';
import type { Run } from '../../domain/run/Run';
import { describeRunRemarks } from '../../i18n/describeRunRemarks';
import { useAppNavigation } from '../../navigation/routes';
import { useLaunchRun } from '../../navigation/useLaunchRun';
import { CoachCard } from './CoachCard';
import { NextRunRows } from './NextRunRows';
import { ResultActions } from './ResultActions';
import { ResultHeading } from './ResultHeading';
import { SectionResultsCard } from './SectionResultsCard';
import { SpeakerTotalsCard } from './SpeakerTotalsCard';
import { UndoEndBanner } from './UndoEndBanner';

export const ResultView = observer(function ResultView({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const launchRun = useLaunchRun();
  const talk = useStores().talkStore.findTalk(run.talkId);
  const result = getRunResult(run);
  const remarks = describeRunRemarks(t, run, result);
  return (
    <Screen
      footer={
        <>
          <UndoEndBanner runId={run.id} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.screenTitles.History')}
              onPress={() => navigation.navigate('History', undefined, { pop: true })}
            />
            <Button
              label={t('results.runAgain')}
              onPress={() => void launchRun(createRepeatSetup(run, talk))}
            />
          </ButtonRow>
        </>
      }
    >
      <ResultHeading run={run} result={result} />
      {remarks.length > 0 && <Banner tone="accent" message={remarks.join('\n')} />}
      <SectionResultsCard sections={result.sections} />
      <CoachCard run={run} />
      {talk && <NextRunRows talk={talk} />}
      <SpeakerTotalsCard sections={result.sections} />
      <ResultActions run={run} />
    </Screen>
  );
});
