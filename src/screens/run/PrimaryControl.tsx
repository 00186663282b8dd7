import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../components/StoresContext';
import type { CurrentRun } from '../../stores/run/RunStore';
import { RunButton } from './RunButton';

/** Start, then Next section, and Finish on the last section. */
export const PrimaryControl = observer(function PrimaryControl({
  run,
}: {
  run: CurrentRun;
}): ReactElement {
  const { t } = useTranslation();
  const { runStore } = useStores();
  if (run.state === 'ready') {
    return (
      <RunButton
        isPrimary
        label={t(run.canStart ? 'run.start' : 'run.finishTimePassed')}
        isDisabled={!run.canStart}
        onPress={() => runStore.startRun()}
      />
    );
  }
  return (
    <RunButton
      isPrimary
      label={t(run.figures.nextSection ? 'run.next' : 'run.finish')}
      onPress={() => run.executeCommand({ action: 'next' })}
    />
  );
});
