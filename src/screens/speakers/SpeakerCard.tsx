import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { bindDraftField } from '../../components/bindDraftField';
import { Card } from '../../components/Card';
import { ColourPicker } from '../../components/ColourPicker';
import { IconButton } from '../../components/IconButton';
import { RowContent } from '../../components/RowContent';
import { TextField } from '../../components/TextField';
import { useRemovalConfirmation } from '../../components/useRemovalConfirmation';
import { sumSpeakerSections } from '../../domain/talk/sumSpeakerSections';
import type { Speaker } from '../../domain/talk/Talk';
import { formatDuration } from '../../domain/time/formatDuration';
import { joinDetails } from '../../i18n/joinDetails';
import type { SpeakersStore } from '../../stores/editor/SpeakersStore';

type SpeakerCardProps = { store: SpeakersStore; speaker: Speaker; position: number };

export const SpeakerCard = observer(function SpeakerCard({
  store,
  speaker: { id, name, colour },
  position,
}: SpeakerCardProps): ReactElement {
  const { t } = useTranslation();
  const confirmRemoval = useRemovalConfirmation();
  const { sectionCount, plannedSec } = sumSpeakerSections(store.editedTalk.talk.sections, id);

  async function removeSpeaker(): Promise<void> {
    const message = sectionCount > 0 ? t('editor.speakers.removeMessage') : undefined;
    if (await confirmRemoval(name, message)) store.removeSpeaker(id);
  }

  return (
    <Card style={styles.card}>
      <TextField
        label={t('editor.speakers.name', { position })}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        {...bindDraftField(t, store.draft, id)}
      />
      <ColourPicker colour={colour} onChange={(newColour) => store.setColour(id, newColour)} />
      <RowContent
        label={joinDetails([
          formatDuration(plannedSec),
          t('common.sectionCount', { count: sectionCount }),
        ])}
        labelColour="textSecondary"
      >
        <IconButton
          Icon={Trash}
          colour="danger"
          label={t('editor.speakers.remove', { name })}
          onPress={() => void removeSpeaker()}
        />
      </RowContent>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
});
