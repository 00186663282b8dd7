import Scissors from 'lucide-react-native/icons/scissors';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { MIN_RUN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { RunText } from './RunText';
import { ZonePaletteContext } from './ZonePaletteContext';

export function RecoveryBanner({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, foreground } = use(ZonePaletteContext);
  return (
    <Touchable
      onPress={onPress}
      style={[styles.banner, { backgroundColor: control, borderColor: foreground }]}
    >
      <RunText style={styles.label}>{t('run.recovery.title')}</RunText>
      <Scissors size={22} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_RUN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md - 2,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  label: { flex: 1, fontWeight: '600' },
});
