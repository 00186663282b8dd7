import { useTranslation } from 'react-i18next';
import { useStores } from '../../components/StoresContext';
import { useDataAction } from '../../components/useDataAction';
import { useDialogs } from '../../components/useDialogs';
import type { Backup } from '../../domain/backup/Backup';
import { getMaxMegabytes } from '../../domain/backup/fileFormats';

type BackupActions = { saveBackup: () => void; restoreBackup: () => void };

export function useBackupActions(): BackupActions {
  const { t } = useTranslation();
  const startAction = useDataAction();
  const { showConfirmation, showMessage } = useDialogs();
  const { dataStore, localeStore, talkStore } = useStores();

  function describeContent(talkCount: number, runCount: number): string {
    return t('data.content.summary', {
      talks: t('data.content.talks', { count: talkCount }),
      results: t('data.content.results', { count: runCount }),
    });
  }

  function confirmOmittedRuns(omittedRunCount: number): Promise<boolean> {
    const megabytes = getMaxMegabytes('backup');
    return showConfirmation({
      title: t('data.backup.full.title'),
      message: t('data.backup.full.message', { count: omittedRunCount, megabytes }),
      confirmLabel: t('data.backup.full.confirm'),
    });
  }

  async function confirmRestore(backup: Backup): Promise<boolean> {
    return showConfirmation({
      title: t('data.restore.title'),
      message: t('data.restore.message', {
        currentContent: describeContent(talkStore.talks.length, await dataStore.countRuns()),
        backupContent: describeContent(backup.talks.length, backup.runs.length),
        date: localeStore.formatDateTime(backup.exportedAt),
      }),
      confirmLabel: t('data.restore.confirm'),
      isDestructive: true,
    });
  }

  async function saveBackup(): Promise<void> {
    const { file, omittedRunCount } = await dataStore.createBackup();
    if (omittedRunCount > 0 && !(await confirmOmittedRuns(omittedRunCount))) return;
    await file.openShareSheet();
  }

  async function restoreBackup(): Promise<void> {
    const backup = await dataStore.pickBackup();
    if (!backup || !(await confirmRestore(backup))) return;
    await dataStore.restoreBackup(backup);
    const content = describeContent(backup.talks.length, backup.runs.length);
    await showMessage(t('data.restore.done'), content);
  }

  return {
    saveBackup: () => startAction('createBackup', saveBackup),
    restoreBackup: () => startAction('restoreBackup', restoreBackup),
  };
}
