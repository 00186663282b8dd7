import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveZones } from '../../domain/run/resolveZones';
import type { Talk } from '../../domain/talk/Talk';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';

/** The zones in order of time, each in proportion to its duration. The cards state the same facts. */
export function ZoneTimeline({ talk: { zones, targetSec } }: { talk: Talk }): ReactElement {
  const styles = useStyles();
  const runZones = resolveZones(zones, targetSec);
  return (
    <View aria-hidden style={styles.timeline}>
      {runZones.map(({ remainingSec, colour }, index) => {
        const nextRemainingSec = runZones[index + 1]?.remainingSec ?? 0;
        const durationSec = Math.max(Math.min(remainingSec, targetSec) - nextRemainingSec, 0);
        return <View key={index} style={{ flexGrow: durationSec, backgroundColor: colour }} />;
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  timeline: {
    flexDirection: 'row',
    height: 14,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colours.separator,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
}));
