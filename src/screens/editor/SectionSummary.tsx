import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ColourDot } from '../../components/ColourDot';
import { ExpandIcon } from '../../components/ExpandIcon';
import { ProBadge } from '../../components/ProBadge';
import { useStores } from '../../components/StoresContext';
import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../domain/time/formatDuration';
import { describeSectionDetails } from '../../i18n/describeSectionDetails';
import type { SectionEditor } from '../../stores/editor/SectionEditor';
import { SPACING } from '../../theme/metrics';
import { useSectionActions } from './useSectionActions';

type SectionSummaryProps = { editor: SectionEditor; onPress: () => void };

/** The part of a section's card that is always visible. Pressing it expands or collapses the card. */
export const SectionSummary = observer(function SectionSummary({
  editor,
  onPress,
}: SectionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { entitlementStore } = useStores();
  const actions = useSectionActions(editor).filter((action) => action.isEnabled);
  const { section, speaker } = editor;
  const details = describeSectionDetails(t, { ...section, speaker: speaker?.name ?? null });
  return (
    <Touchable
      aria-expanded={editor.isExpanded}
      accessibilityActions={actions.map(({ name }) => ({
        name,
        label: t(`editor.section.${name}`),
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.onSelect()
      }
      onPress={onPress}
      style={styles.summary}
    >
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <AppText variant="bodyStrong" style={styles.text}>
            {section.name}
          </AppText>
          {section.fixed && <Badge label={t('editor.badges.fixed')} />}
          {editor.isProtected && <Badge label={t('editor.badges.protected')} />}
          {editor.hasSlideOverlap && entitlementStore.hasFeature('sectionDetails') && (
            <Badge tone="warning" label={t('editor.badges.slideOverlap')} />
          )}
          {!editor.isExpanded && editor.draft.hasErrors && (
            <Badge tone="danger" label={t('editor.badges.invalid')} />
          )}
        </View>
        {details !== '' && (
          <View style={styles.detailsLine}>
            {speaker && <ColourDot colour={speaker.colour} />}
            <AppText variant="caption" colour="textSecondary" style={styles.text}>
              {details}
            </AppText>
            <ProBadge feature="sectionDetails" />
          </View>
        )}
      </View>
      <AppText variant="headline">{formatDuration(section.plannedSec)}</AppText>
      <ExpandIcon isExpanded={editor.isExpanded} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  detailsLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  text: { flexShrink: 1 },
});
