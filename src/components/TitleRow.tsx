import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../domain/time/formatDuration';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

/** The first line of a card: a title that wraps, and its duration. */
export function TitleRow({
  title,
  durationSec,
}: {
  title: string;
  durationSec: number;
}): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="headline" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="headline">{formatDuration(durationSec)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
});
