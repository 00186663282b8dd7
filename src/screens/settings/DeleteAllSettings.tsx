import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useStores } from '../../components/StoresContext';
import { useDataAction } from '../../components/useDataAction';
import { useDialogs } from '../../components/useDialogs';

export const DeleteAllSettings = observer(function DeleteAllSettings(): ReactElement {
  const { t } = useTranslation();
  const startAction = useDataAction();
  const { showConfirmation, showMessage } = useDialogs();
  const { dataStore } = useStores();
  const { currentTask } = dataStore.taskRunner;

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
      <ListRow
        variant="destructive"
        label={t('data.deleteAll.action')}
        isDisabled={currentTask !== null}
        onPress={() => startAction('deleteAllData', deleteAllData)}
      >
        {currentTask === 'deleteAllData' && (
          <ActivityIndicator aria-label={t('data.progress.deleteAllData')} />
        )}
      </ListRow>
    </RowGroup>
  );
});
