import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ZoneShape } from '../../components/ZoneShape';
import { getElement } from '../../domain/getElement';
import type { RunZone } from '../../domain/run/RunPlan';
import { getZonePalette } from '../../theme/getZonePalette';
import { SPACING } from '../../theme/metrics';

// One change a second is well below WCAG's photosensitivity limit of three flashes a second.
const COLOUR_DURATION_MS = 1000;

type ColourFlashProps = { zones: RunZone[]; onClose: () => void };

/** Fills the screen with each zone's colour once. A tap closes it early. */
export function ColourFlash({ zones, onClose }: ColourFlashProps): ReactElement {
  const { t } = useTranslation();
  const [zoneIndex, setZoneIndex] = useState(0);
  const isLastZone = zoneIndex === zones.length - 1;
  useEffect(() => {
    const showNext = isLastZone ? onClose : (): void => setZoneIndex(zoneIndex + 1);
    const timeout = setTimeout(showNext, COLOUR_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isLastZone, onClose, zoneIndex]);

  const zone = getElement(zones, zoneIndex);
  const { background, foreground } = getZonePalette(zone.colour);
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={[styles.flash, { backgroundColor: background }]}
      >
        <ZoneShape status={zone.level} colour={foreground} />
        <AppText variant="title" style={{ color: foreground }}>
          {t(`run.zones.${zone.level}`)}
        </AppText>
      </Pressable>
    </Modal>
  );
}

const styles = StyleSheet.create({
  flash: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
