import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ColourPicker } from '../../components/ColourPicker';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { useServices } from '../../components/ServicesContext';
import { useDialogs } from '../../components/useDialogs';
import { MAX_ZONE_COUNT } from '../../domain/talk/Talk';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import type { EditedTalk } from '../../stores/editor/EditedTalk';
import { ZonesStore } from '../../stores/editor/ZonesStore';
import { SPACING } from '../../theme/metrics';
import { WarningCard } from './WarningCard';
import { ZonePreview } from './ZonePreview';
import { ZoneTimeline } from './ZoneTimeline';

export const ZoneList = observer(function ZoneList({
  editedTalk,
}: {
  editedTalk: EditedTalk;
}): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { showConfirmation } = useDialogs();
  const [store] = useState(() => new ZonesStore(editedTalk, createId));
  const { talk } = editedTalk;
  const baseColour = store.baseZone.colour;
  useDiscardGuard(store.hasErrors);

  async function confirmReset(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('editor.zones.reset.title'),
      message: t('editor.zones.reset.message'),
      confirmLabel: t('editor.zones.reset.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) store.resetZones();
  }

  return (
    <Screen>
      <Footnote>{t('editor.zones.intro')}</Footnote>
      <ZoneTimeline talk={talk} />
      <Card style={styles.baseCard}>
        <AppText role="heading" variant="headline">
          {t('editor.zones.base')}
        </AppText>
        <ZonePreview colour={baseColour} level="inTime" remainingSec={talk.targetSec} />
        <ColourPicker colour={baseColour} onChange={(colour) => store.setBaseColour(colour)} />
      </Card>
      {store.warningEditors.map((editor, index) => (
        <WarningCard
          key={editor.key}
          talk={talk}
          editor={editor}
          position={index + 1}
          onRemove={() => store.removeWarning(editor.key)}
        />
      ))}
      <Button
        variant="secondary"
        Icon={Plus}
        label={t('editor.zones.add')}
        isDisabled={!store.canAddWarning}
        onPress={() => store.addWarning()}
      />
      {!store.canAddWarning && (
        <Footnote>{t('editor.zones.limit', { limit: MAX_ZONE_COUNT - 1 })}</Footnote>
      )}
      {!editedTalk.hasDefaultZones && (
        <Button
          variant="destructive"
          label={t('editor.zones.reset.label')}
          onPress={() => void confirmReset()}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  baseCard: { paddingBottom: SPACING.xs },
});
