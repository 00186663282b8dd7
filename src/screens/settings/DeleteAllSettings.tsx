import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { useStores } from '../../components/StoresContext';
import { useDataAction } from '../../components/useDataAction';
import { useDialogs } from '../../components/useDialogs';
import { DataTaskRow } from './DataTaskRow';

export function DeleteAllSettings(): ReactElement {
  const { t } = useTranslation();
  const startAction = useDataAction();
  const { showConfirmation, showMessage } = useDialogs();
  const { dataStore } = useStores();

  async function deleteAllData(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('data.deleteAll.title'),
      message: t('data.deleteAll.message'),
      confirmLabel: t('data.deleteAll.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dataStore.deleteAllData();
    await showMessage(t('data.deleteAll.done'));
  }

  return (
    <RowGroup>
      <DataTaskRow
        tasks={['deleteAllData']}
        variant="destructive"
        label={t('data.deleteAll.action')}
        onPress={() => startAction('deleteAllData', deleteAllData)}
      />
    </RowGroup>
  );
}
