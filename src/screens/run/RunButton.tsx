import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { MIN_RUN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { RunText } from './RunText';
import { ZonePaletteContext } from './ZonePaletteContext';

type RunButtonProps = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
};

export function RunButton({
  label,
  onPress,
  accessibilityLabel,
  isPrimary = false,
  isDisabled = false,
}: RunButtonProps): ReactElement {
  const palette = use(ZonePaletteContext);
  const backgroundColor = isPrimary ? palette.foreground : palette.control;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <RunText
        size={isPrimary ? 'medium' : 'small'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.label, isPrimary && { color: palette.background }]}
      >
        {label}
      </RunText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 80,
    justifyContent: 'center',
    minHeight: MIN_RUN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  label: { fontWeight: '600', textAlign: 'center' },
});
