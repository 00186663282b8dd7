import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ColourDot } from '../../components/ColourDot';
import { sumSpeakerSections } from '../../domain/talk/sumSpeakerSections';
import { formatDuration } from '../../domain/time/formatDuration';
import { joinDetails } from '../../i18n/joinDetails';
import type { EditedTalk } from '../../stores/editor/EditedTalk';
import { SPACING } from '../../theme/metrics';

/** Each speaker's planned time, and that of the sections without a speaker. */
export const SpeakerTotals = observer(function SpeakerTotals({
  editedTalk,
}: {
  editedTalk: EditedTalk;
}): ReactElement {
  const { t } = useTranslation();
  const { sections, speakers } = editedTalk.talk;
  const unassignedRow = { id: null, name: t('editor.speakers.unassigned'), colour: 'transparent' };
  const hasUnassignedSections = sections.some(({ speakerId }) => speakerId === null);
  const rows = hasUnassignedSections ? [...speakers, unassignedRow] : speakers;
  return (
    <View style={styles.list}>
      {rows.map(({ id, name, colour }) => {
        const total = formatDuration(sumSpeakerSections(sections, id).plannedSec);
        return (
          <View
            key={String(id)}
            accessible
            aria-label={joinDetails([name, total])}
            style={styles.row}
          >
            <ColourDot colour={colour} />
            <AppText style={styles.name}>{name}</AppText>
            <AppText variant="bodyStrong">{total}</AppText>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingVertical: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
