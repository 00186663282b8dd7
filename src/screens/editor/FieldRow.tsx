import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/metrics';

const MIN_FIELD_WIDTH = 110;

/** Gives fields equal widths, and stacks them where large text needs the room. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.cell, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
