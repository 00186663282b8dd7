import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useTalkMenu } from '../../navigation/useTalkMenu';
import type { TalkEditorStore } from '../../stores/editor/TalkEditorStore';
import { useFinishEditing } from './useFinishEditing';

export const TalkMenuButton = observer(function TalkMenuButton({
  store,
}: {
  store: TalkEditorStore;
}): ReactElement {
  const { t } = useTranslation();
  const showTalkMenu = useTalkMenu();
  const finishEditing = useFinishEditing(store);
  const { talk } = store.editedTalk;
  return (
    <IconButton
      Icon={Ellipsis}
      label={t('home.talkMenu.label', { title: talk.title })}
      onPress={() => void finishEditing(() => showTalkMenu(talk))}
    />
  );
});
