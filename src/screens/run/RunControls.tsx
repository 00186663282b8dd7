import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../components/StoresContext';
import { useAppNavigation } from '../../navigation/routes';
import type { RunSession } from '../../stores/run/RunSession';
import type { CurrentRun } from '../../stores/run/RunStore';
import { RunButton } from './RunButton';
import { SessionButton, type SessionControl } from './SessionButton';

/** The set is constant during a run, so that no button moves under the speaker's finger. */
function getControls({ plan }: RunSession): { primary: SessionControl; others: SessionControl[] } {
  if (plan.sections.length > 1) {
    return {
      primary: 'next',
      others: plan.hasFinishTime ? ['end', 'undo'] : ['end', 'undo', 'pause'],
    };
  }
  return plan.hasFinishTime
    ? { primary: 'end', others: [] }
    : { primary: 'pause', others: ['end'] };
}

export const PrimaryControl = observer(function PrimaryControl({
  run,
}: {
  run: CurrentRun;
}): ReactElement {
  const { t } = useTranslation();
  const { runStore } = useStores();
  if (run.state !== 'ready') {
    return <SessionButton isPrimary session={run} control={getControls(run).primary} />;
  }
  return (
    <RunButton
      isPrimary
      label={t(run.canStart ? 'run.start' : 'run.finishTimePassed')}
      isDisabled={!run.canStart}
      onPress={() => runStore.startRun()}
    />
  );
});

export const SecondaryControls = observer(function SecondaryControls({
  run,
}: {
  run: CurrentRun;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (run.state === 'ready') {
    return <RunButton label={t('common.cancel')} onPress={() => navigation.popToTop()} />;
  }
  return (
    <>
      {getControls(run).others.map((control) => (
        <SessionButton key={control} session={run} control={control} />
      ))}
    </>
  );
});
