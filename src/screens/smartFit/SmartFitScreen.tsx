import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useEditedTalk } from '../../components/useEditedTalk';
import type { ScreenProps } from '../../navigation/routes';
import { SmartFitForm } from './SmartFitForm';

export const SmartFitScreen = observer(function SmartFitScreen({
  route,
}: ScreenProps<'SmartFit'>): ReactElement | null {
  const editedTalk = useEditedTalk(route.params.talkId);
  return editedTalk && <SmartFitForm editedTalk={editedTalk} />;
});
