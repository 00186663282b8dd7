import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { bindDraftField } from '../../components/bindDraftField';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceField';
import { ColourPicker } from '../../components/ColourPicker';
import { DurationField } from '../../components/DurationField';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../components/ServicesContext';
import { SplitRow } from '../../components/SplitRow';
import { TextField } from '../../components/TextField';
import { useRemovalConfirmation } from '../../components/useRemovalConfirmation';
import { previewWarning } from '../../domain/talk/previewWarning';
import { ZONE_HAPTIC_PATTERNS, type Talk, type ZoneHapticPattern } from '../../domain/talk/Talk';
import { THRESHOLD_UNITS } from '../../domain/talk/zoneThreshold';
import { formatDuration } from '../../domain/time/formatDuration';
import type { WarningEditor } from '../../stores/editor/WarningEditor';
import { SPACING } from '../../theme/metrics';
import { ZonePreview } from './ZonePreview';

type WarningCardProps = {
  talk: Talk;
  editor: WarningEditor;
  position: number;
  onRemove: () => void;
};

export const WarningCard = observer(function WarningCard({
  talk,
  editor,
  position,
  onRemove,
}: WarningCardProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const confirmRemoval = useRemovalConfirmation();
  const { zone, unit } = editor;
  const name = t('editor.zones.warning', { position });
  const preview = previewWarning(talk, zone);
  const amountField = {
    label: t(`editor.zones.amount.${unit}`),
    ...bindDraftField(t, editor.draft, 'amount'),
  };

  function selectHapticPattern(hapticPattern: ZoneHapticPattern): void {
    editor.setZone({ ...editor.zone, hapticPattern });
    haptics.playPattern(hapticPattern);
  }

  async function removeWarning(): Promise<void> {
    if (await confirmRemoval(name)) onRemove();
  }

  return (
    <Card style={styles.card}>
      <SplitRow>
        <AppText role="heading" variant="headline">
          {name}
        </AppText>
        <IconButton
          Icon={Trash}
          colour="danger"
          label={t('editor.zones.remove', { position })}
          onPress={() => void removeWarning()}
        />
      </SplitRow>
      <ZonePreview colour={zone.colour} level={preview.level} remainingSec={preview.remainingSec} />
      <ColourPicker
        colour={zone.colour}
        onChange={(colour) => editor.setZone({ ...editor.zone, colour })}
      />
      <ChoiceField
        label={t('editor.zones.unit')}
        options={THRESHOLD_UNITS.map((value) => ({
          value,
          label: t(`editor.zones.units.${value}`),
        }))}
        value={unit}
        onChange={(newUnit) => editor.setUnit(newUnit, talk.targetSec)}
      />
      {unit === 'seconds' ? (
        <DurationField {...amountField} />
      ) : (
        <TextField keyboardType="number-pad" selectTextOnFocus {...amountField} />
      )}
      {preview.isActiveAtStart && (
        <Banner
          message={t('editor.zones.activeAtStart', { duration: formatDuration(talk.targetSec) })}
        />
      )}
      {preview.hasDuplicateThreshold && <Banner message={t('editor.zones.duplicateThreshold')} />}
      <ChoiceField
        label={t('preflight.signals.vibration')}
        options={ZONE_HAPTIC_PATTERNS.map((value) => ({
          value,
          label: t(`editor.zones.haptics.${value}`),
        }))}
        value={zone.hapticPattern}
        onChange={selectHapticPattern}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
