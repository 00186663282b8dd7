import FileX from 'lucide-react-native/icons/file-x';
import { observer } from 'mobx-react-lite';
import { useEffect, useLayoutEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useStores } from '../../components/StoresContext';
import { resetToHomeAndOpen } from '../../navigation/resetToHomeAndOpen';
import type { ScreenProps } from '../../navigation/routes';
import { useExportButton } from '../../navigation/useExportButton';
import { DoneButton } from './DoneButton';
import { ResultView } from './ResultView';

export const ResultsScreen = observer(function ResultsScreen({
  navigation,
  route: {
    params: { runId },
  },
}: ScreenProps<'Results'>): ReactElement {
  const { t } = useTranslation();
  const { runStore, savedRunStore } = useStores();
  const runQuery = useMemo(
    () => savedRunStore.createResultsQuery(() => savedRunStore.loadRun(runId)),
    [runId, savedRunStore],
  );
  const run = runQuery.value?.run;

  useExportButton(useMemo(() => (run ? { kind: 'run', run } : null), [run]));
  useLayoutEffect(() => {
    navigation.setOptions({ headerLeft: () => <DoneButton />, headerTitleAlign: 'center' });
  }, [navigation]);

  // Undo, or a later mark from the watch, resumes the run.
  const isResumed = runStore.unfinishedSession?.run.id === runId;
  useEffect(() => {
    if (isResumed) resetToHomeAndOpen(navigation, { name: 'Run' });
  }, [isResumed, navigation]);

  if (run) {
    return (
      <DoubleTapGuard contentKey={runId}>
        <ResultView run={run} />
      </DoubleTapGuard>
    );
  }
  return (
    <Screen>
      {runQuery.value === null ? (
        <StateMessage
          Icon={FileX}
          title={t('results.missing.title')}
          message={t('results.missing.message')}
        />
      ) : (
        <QueryPlaceholder query={runQuery} />
      )}
    </Screen>
  );
});
