import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { DataTaskRow } from './DataTaskRow';
import { useBackupActions } from './useBackupActions';

export function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const { saveBackup, restoreBackup } = useBackupActions();
  return (
    <RowGroup title={t('data.backup.title')} note={t('data.backup.note')}>
      <DataTaskRow
        tasks={['createBackup']}
        variant="action"
        label={t('data.backup.create')}
        description={t('data.backup.description')}
        onPress={saveBackup}
      />
      <DataTaskRow
        tasks={['readBackup', 'restoreBackup']}
        variant="action"
        label={t('data.restore.action')}
        description={t('data.restore.description')}
        onPress={restoreBackup}
      />
    </RowGroup>
  );
}
