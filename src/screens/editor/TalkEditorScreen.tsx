import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { useEditedTalk } from '../../components/useEditedTalk';
import type { ScreenProps } from '../../navigation/routes';
import { TalkEditor } from './TalkEditor';

export const TalkEditorScreen = observer(function TalkEditorScreen({
  navigation,
  route,
}: ScreenProps<'TalkEditor'>): ReactElement | null {
  const editedTalk = useEditedTalk(route.params.talkId);
  useEffect(() => {
    if (!editedTalk) navigation.goBack();
  }, [editedTalk, navigation]);
  return editedTalk && <TalkEditor editedTalk={editedTalk} />;
});
