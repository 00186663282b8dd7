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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    minHeight: MIN_RUN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md - 2,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  label: { fontWeight: '600', textAlign: 'center' },
});
