import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColours } from '../theme/ColourSchemeContext';
import { RADIUS } from '../theme/metrics';

type SectionTimelineProps = {
  sections: readonly { id: string; plannedSec: number }[];
  /** Returns the filled part of the section at `index`, from 0 to 1. */
  getFillRatio?: (index: number) => number;
  trackColour?: string;
  fillColour?: string;
};

/** One bar per section, in proportion to its planned time. Text beside it states the same facts. */
export function SectionTimeline({
  sections,
  getFillRatio,
  trackColour,
  fillColour,
}: SectionTimelineProps): ReactElement {
  const colours = useColours();
  const trackStyle = { backgroundColor: trackColour ?? colours.accentMuted };
  const fillStyle = { backgroundColor: fillColour ?? colours.accent };
  return (
    <View aria-hidden style={styles.timeline}>
      {sections.map((section, index) => (
        <View key={section.id} style={[styles.track, trackStyle, { flexGrow: section.plannedSec }]}>
          {getFillRatio && <View style={[fillStyle, { width: `${getFillRatio(index) * 100}%` }]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', gap: 3, height: 8 },
  track: {
    flexDirection: 'row',
    flexBasis: 0,
    minWidth: 3,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
