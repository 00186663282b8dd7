import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Footnote } from './Footnote';

type RowGroupProps = { title?: string; note?: string; children: ReactNode };

/** A card of rows with separators, an optional heading above and an optional note below. */
export function RowGroup({ title, note, children }: RowGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="captionStrong" colour="textSecondary" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separator}>
            {row}
          </View>
        ))}
      </Card>
      {note !== undefined && <Footnote>{note}</Footnote>}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  group: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  card: { gap: 0, paddingVertical: 0 },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colours.separator },
}));
