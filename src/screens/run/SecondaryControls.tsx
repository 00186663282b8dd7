import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import type { CurrentRun } from '../../stores/run/RunStore';
import { RunButton } from './RunButton';

/** Cancel before Start; then End and, unless the run has a finish time, Pause or Resume. */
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
  const action = run.state === 'paused' ? 'resume' : 'pause';
  return (
    <>
      <RunButton label={t('run.end')} onPress={() => run.executeCommand({ action: 'end' })} />
      {!run.plan.hasFinishTime && (
        <RunButton
          isPrimary={action === 'resume'}
          label={t(`run.${action}`)}
          onPress={() => run.executeCommand({ action })}
        />
      )}
    </>
  );
});
