import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { RunMode } from '../../domain/run/Run';
import { useAppNavigation } from '../../navigation/routes';
import type { TalkEditorStore } from '../../stores/editor/TalkEditorStore';
import { useFinishEditing } from './useFinishEditing';

export function RunButtons({ store }: { store: TalkEditorStore }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const finishEditing = useFinishEditing(store);
  const { talkId } = store.editedTalk;

  function openPreflight(mode: RunMode): void {
    void finishEditing(() => navigation.navigate('Preflight', { talkId, mode }));
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.rehearse')}
        onPress={() => openPreflight('practice')}
      />
      <Button label={t('common.goLive')} onPress={() => openPreflight('live')} />
    </ButtonRow>
  );
}
