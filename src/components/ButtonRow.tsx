import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';

/** Gives buttons equal widths where their labels allow, and wraps them where they do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const minWidth = `${Math.floor(84 / Children.toArray(children).length)}%` as const;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={[styles.cell, { minWidth }]}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
