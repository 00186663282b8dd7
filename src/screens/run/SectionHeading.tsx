import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../components/StoresContext';
import type { RunFigures } from '../../stores/run/RunFigures';
import { SPACING } from '../../theme/metrics';
import { RunText } from './RunText';
import { TimerText } from './TimerText';

type SectionHeadingProps = { figures: RunFigures; isCompact?: boolean };

/** The section's name, with whichever of the two countdowns the large number does not show. */
export const SectionHeading = observer(function SectionHeading({
  figures,
  isCompact = false,
}: SectionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { timerDisplay } = useStores().settingsStore.settings;
  const size = isCompact ? 'large' : 'title';
  const display = timerDisplay === 'sectionRemaining' ? 'talkRemaining' : 'sectionRemaining';
  const isWholeTalk = figures.plan.sections.length === 1 && timerDisplay === 'talkRemaining';
  return (
    <View style={styles.row}>
      <RunText
        role="heading"
        size={size}
        numberOfLines={isCompact ? 1 : 2}
        style={isCompact ? styles.compactName : [styles.name, isWholeTalk && styles.centred]}
      >
        {figures.section.name}
      </RunText>
      {display === 'talkRemaining' && (
        <RunText aria-hidden size="small">
          {t('run.wholeTalk')}
        </RunText>
      )}
      {!isWholeTalk && <TimerText figures={figures} display={display} size={size} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  name: { flex: 1 },
  centred: { textAlign: 'center' },
  compactName: { flexShrink: 1 },
});
