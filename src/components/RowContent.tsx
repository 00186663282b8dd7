import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Colours } from '../theme/colours';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

export type RowContentProps = {
  label: string;
  labelColour?: keyof Colours;
  description?: string;
  value?: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
};

/** The layout of a row in a `RowGroup`; on its own, a row that cannot be pressed. */
export function RowContent({
  label,
  labelColour,
  description,
  value,
  children,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <SplitRow>
          <AppText colour={labelColour}>{label}</AppText>
          {value !== undefined && <AppText colour="textSecondary">{value}</AppText>}
        </SplitRow>
        {description !== undefined && (
          <AppText variant="caption" colour="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingVertical: SPACING.sm + 2,
  },
  texts: { flex: 1, gap: 2 },
});
