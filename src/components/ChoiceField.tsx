import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { ChoiceGroup } from './ChoiceGroup';

type ChoiceFieldProps<Value> = Omit<
  ComponentProps<typeof ChoiceGroup<Value>>,
  'accessibilityLabel'
> & { label: string; hint?: string };

/** A `ChoiceGroup` with the label and hint of a `TextField`. */
export function ChoiceField<Value>({
  label,
  hint,
  ...groupProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="caption" colour="textSecondary">
        {label}
      </AppText>
      <ChoiceGroup accessibilityLabel={label} {...groupProps} />
      {hint !== undefined && (
        <AppText variant="caption" colour="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
