import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Colours } from '../theme/colours';
import { useColours } from '../theme/ColourSchemeContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import type { IconComponent } from './IconComponent';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const VARIANT_COLOURS: Record<ButtonVariant, { fill?: keyof Colours; content: keyof Colours }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'accentContainer', content: 'onAccentContainer' },
  destructive: { fill: 'dangerContainer', content: 'danger' },
  text: { content: 'accent' },
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  Icon?: IconComponent;
  /** Shown after the label, such as a `ProBadge`. */
  accessory?: ReactNode;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  Icon,
  accessory,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const colours = useColours();
  const { fill, content } = VARIANT_COLOURS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, fill && [styles.filled, { backgroundColor: colours[fill] }]]}
    >
      {isBusy && <ActivityIndicator color={colours[content]} />}
      {Icon && !isBusy && <Icon size={20} color={colours[content]} />}
      <AppText variant="bodyStrong" colour={content} style={styles.label}>
        {label}
      </AppText>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  filled: {
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
