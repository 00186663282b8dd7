import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ChoiceGroupProps<Value> = {
  accessibilityLabel: string;
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

/** Radio buttons drawn as a row of chips that wraps. */
export function ChoiceGroup<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isDisabled = false,
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText
              variant="bodyStrong"
              colour={isSelected ? 'onAccent' : 'text'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colours.surfaceMuted,
  },
  selectedChip: { backgroundColor: colours.accent },
  label: { textAlign: 'center' },
}));
