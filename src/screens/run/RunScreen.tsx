import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { useStores } from '../../components/StoresContext';
import { resetToHomeAndOpen } from '../../navigation/resetToHomeAndOpen';
import type { ScreenProps } from '../../navigation/routes';
import { RunView } from './RunView';

/** Navigation follows the run's state, so an action on the watch has the same effect as a tap. */
export const RunScreen = observer(function RunScreen({
  navigation,
}: ScreenProps<'Run'>): ReactElement | null {
  const { runStore } = useStores();
  const { currentRun, session } = runStore;
  const endedRunId = session?.state === 'ended' ? session.run.id : null;
  const hasRun = currentRun !== null;

  useEffect(() => {
    if (endedRunId !== null) {
      resetToHomeAndOpen(navigation, { name: 'Results', params: { runId: endedRunId } });
    } else if (!hasRun && navigation.isFocused()) {
      navigation.popToTop();
    }
  }, [endedRunId, hasRun, navigation]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (runStore.readyRun) runStore.closeRun();
      }),
    [navigation, runStore],
  );

  return currentRun && <RunView run={currentRun} />;
});
