import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';

/** `ratio` is from 0 to 1. */
export function ProgressBar({ label, ratio }: { label: string; ratio: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText variant="caption" colour="textSecondary">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  container: { gap: SPACING.sm },
  track: { borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colours.separator },
  fill: { height: 8, backgroundColor: colours.accent },
}));
