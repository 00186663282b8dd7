import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { useStores } from '../../components/StoresContext';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SPACING } from '../../theme/metrics';
import { useBackupActions } from './useBackupActions';

export const BackupSettings = observer(function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const { saveBackup, restoreBackup } = useBackupActions();
  const { dataStore } = useStores();
  const { currentTask, progressRatio } = dataStore.taskRunner;
  const progressLabel =
    currentTask && currentTask !== 'deleteAllData' ? t(`data.progress.${currentTask}`) : null;
  useAnnouncement(progressLabel);

  return (
    <RowGroup title={t('data.backup.title')} note={t('data.backup.note')}>
      <ListRow
        variant="action"
        label={t('data.backup.create')}
        description={t('data.backup.description')}
        isDisabled={currentTask !== null}
        onPress={saveBackup}
      />
      <ListRow
        variant="action"
        label={t('data.restore.action')}
        description={t('data.restore.description')}
        isDisabled={currentTask !== null}
        onPress={restoreBackup}
      />
      {progressLabel !== null && (
        <View style={styles.progressRow}>
          <ProgressBar label={progressLabel} ratio={progressRatio} />
        </View>
      )}
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  progressRow: { paddingVertical: SPACING.lg },
});
