import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, TEXT_STYLES } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { bindDraftField } from '../../components/bindDraftField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DurationField } from '../../components/DurationField';
import { ProBadge } from '../../components/ProBadge';
import { SectionTimeline } from '../../components/SectionTimeline';
import { SplitRow } from '../../components/SplitRow';
import { sumPlannedSec } from '../../domain/talk/sumPlannedSec';
import { formatDuration } from '../../domain/time/formatDuration';
import type { TalkEditorStore } from '../../stores/editor/TalkEditorStore';
import { SPACING } from '../../theme/metrics';
import { FieldRow } from './FieldRow';

function PlanDeltaBadge({ deltaSec }: { deltaSec: number }): ReactElement {
  const { t } = useTranslation();
  const duration = formatDuration(Math.abs(deltaSec));
  if (deltaSec > 0) return <Badge tone="danger" label={t('editor.plan.over', { duration })} />;
  if (deltaSec < 0) return <Badge label={t('editor.plan.under', { duration })} />;
  return <Badge tone="success" label={t('editor.plan.exact')} />;
}

type TargetCardProps = { store: TalkEditorStore; onOpenSmartFit: () => void };

export const TargetCard = observer(function TargetCard({
  store,
  onOpenSmartFit,
}: TargetCardProps): ReactElement {
  const { t } = useTranslation();
  const { plan } = store;
  const { isEditable } = store.editedTalk;
  const plannedSec = sumPlannedSec(plan.sections);
  const expandedIndex = store.sectionEditors.findIndex((editor) => editor.isExpanded);
  return (
    <Card style={isEditable && styles.cardWithButton}>
      <FieldRow>
        <DurationField
          label={t('editor.target')}
          editable={isEditable}
          style={TEXT_STYLES.headline}
          {...bindDraftField(t, store.draft, 'targetSec')}
        />
        <View accessible style={styles.plannedTotal}>
          <AppText variant="caption" colour="textSecondary">
            {t('editor.plannedTotal')}
          </AppText>
          <AppText variant="headline">{formatDuration(plannedSec)}</AppText>
        </View>
      </FieldRow>
      <SectionTimeline
        sections={plan.sections}
        getFillRatio={(index) => (index === expandedIndex ? 1 : 0)}
      />
      <SplitRow>
        <PlanDeltaBadge deltaSec={plannedSec - plan.targetSec} />
        {isEditable && (
          <Button
            variant="text"
            Icon={WandSparkles}
            label={t('common.screenTitles.SmartFit')}
            accessory={<ProBadge feature="smartFit" />}
            onPress={onOpenSmartFit}
          />
        )}
      </SplitRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  cardWithButton: { paddingBottom: SPACING.sm },
  plannedTotal: { alignItems: 'flex-end', gap: SPACING.lg + 2 },
});
