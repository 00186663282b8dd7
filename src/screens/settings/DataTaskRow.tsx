import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useStores } from '../../components/StoresContext';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { DataTask } from '../../stores/data/DataStore';
import { SPACING } from '../../theme/metrics';

type DataTaskRowProps = ComponentProps<typeof ListRow> & { tasks: DataTask[] };

/** A row that shows the progress of its own `tasks`, and is disabled during any other task. */
export const DataTaskRow = observer(function DataTaskRow({
  tasks,
  ...rowProps
}: DataTaskRowProps): ReactElement {
  const { t } = useTranslation();
  const { taskRunner } = useStores().dataStore;
  const ownTask = tasks.find((task) => task === taskRunner.currentTask);
  const progressLabel = ownTask && t(`data.progress.${ownTask}`);
  useAnnouncement(progressLabel);

  if (!progressLabel) return <ListRow {...rowProps} isDisabled={taskRunner.currentTask !== null} />;
  return (
    <View style={styles.progressRow}>
      <ProgressBar label={progressLabel} ratio={taskRunner.progressRatio} />
    </View>
  );
});

const styles = StyleSheet.create({
  progressRow: { paddingVertical: SPACING.md },
});
