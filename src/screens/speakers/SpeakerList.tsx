import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { useServices } from '../../components/ServicesContext';
import { StateMessage } from '../../components/StateMessage';
import { MAX_SPEAKER_COUNT } from '../../domain/talk/Talk';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import type { EditedTalk } from '../../stores/editor/EditedTalk';
import { SpeakersStore } from '../../stores/editor/SpeakersStore';
import { SectionAssignments } from './SectionAssignments';
import { SpeakerCard } from './SpeakerCard';

export const SpeakerList = observer(function SpeakerList({
  editedTalk,
}: {
  editedTalk: EditedTalk;
}): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [store] = useState(() => new SpeakersStore(editedTalk, createId));
  useDiscardGuard(store.draft.hasErrors);
  return (
    <Screen>
      {store.speakers.length === 0 && (
        <StateMessage
          Icon={Users}
          title={t('editor.speakers.empty.title')}
          message={t('editor.speakers.empty.message')}
        />
      )}
      {store.speakers.map((speaker, index) => (
        <SpeakerCard key={speaker.id} store={store} speaker={speaker} position={index + 1} />
      ))}
      <Button
        Icon={Plus}
        label={t('editor.speakers.add')}
        isDisabled={!store.canAddSpeaker}
        onPress={() =>
          store.addSpeaker((position) => t('editor.speakers.defaultName', { position }))
        }
      />
      {!store.canAddSpeaker && (
        <Footnote>{t('editor.speakers.limit', { limit: MAX_SPEAKER_COUNT })}</Footnote>
      )}
      {store.speakers.length > 0 && <SectionAssignments editedTalk={editedTalk} />}
    </Screen>
  );
});
