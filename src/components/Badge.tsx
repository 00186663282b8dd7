import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColours } from '../theme/ColourSchemeContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { TONE_COLOURS, type Tone } from '../theme/tones';
import { AppText } from './AppText';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const colours = useColours();
  const { fill, content } = TONE_COLOURS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colours[fill] }]}>
      <AppText variant="captionStrong" colour={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs - 1,
    borderRadius: RADIUS.control,
  },
});
