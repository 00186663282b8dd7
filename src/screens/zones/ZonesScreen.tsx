import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useEditedTalk } from '../../components/useEditedTalk';
import type { ScreenProps } from '../../navigation/routes';
import { ZoneList } from './ZoneList';

export const ZonesScreen = observer(function ZonesScreen({
  route,
}: ScreenProps<'Zones'>): ReactElement | null {
  const editedTalk = useEditedTalk(route.params.talkId);
  return editedTalk && <ZoneList editedTalk={editedTalk} />;
});
