import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useStores } from '../../components/StoresContext';
import { useDialogs } from '../../components/useDialogs';
import { convertPlanToTalk } from '../../domain/run/convertPlanToTalk';
import type { Run } from '../../domain/run/Run';
import { resetToHomeAndOpen } from '../../navigation/resetToHomeAndOpen';
import { useAppNavigation } from '../../navigation/routes';
import { useCreateTalk } from '../../navigation/useCreateTalk';

export const ResultActions = observer(function ResultActions({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const createTalk = useCreateTalk();
  const { showConfirmation } = useDialogs();
  const { runStore, talkStore } = useStores();
  const talk = talkStore.findTalk(run.talkId);

  function saveAsTalk(): void {
    const newTalk = createTalk(convertPlanToTalk(run.plan));
    if (newTalk) runStore.assignRunToTalk(run, newTalk.id);
  }

  async function discardResult(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('results.discard.title'),
      message: t('results.discard.message'),
      confirmLabel: t('results.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    runStore.discardRun(run.id);
  }

  return (
    <RowGroup>
      {talk ? (
        <ListRow
          label={t('results.openTalk')}
          onPress={() =>
            resetToHomeAndOpen(navigation, { name: 'TalkEditor', params: { talkId: talk.id } })
          }
        />
      ) : (
        <ListRow variant="action" label={t('results.saveAsTalk')} onPress={saveAsTalk} />
      )}
      <ListRow
        variant="destructive"
        label={t('results.discard.label')}
        onPress={() => void discardResult()}
      />
    </RowGroup>
  );
});
