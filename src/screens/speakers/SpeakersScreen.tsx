import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useEditedTalk } from '../../components/useEditedTalk';
import type { ScreenProps } from '../../navigation/routes';
import { SpeakerList } from './SpeakerList';

export const SpeakersScreen = observer(function SpeakersScreen({
  route,
}: ScreenProps<'Speakers'>): ReactElement | null {
  const editedTalk = useEditedTalk(route.params.talkId);
  return editedTalk && <SpeakerList editedTalk={editedTalk} />;
});
