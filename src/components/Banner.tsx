import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColours } from '../theme/ColourSchemeContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { TONE_COLOURS, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type BannerProps = {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

/** A `danger` banner is also announced to the screen reader. */
export function Banner({ message, tone = 'warning', action }: BannerProps): ReactElement {
  const colours = useColours();
  const { fill, content } = TONE_COLOURS[tone];
  const isAlert = tone === 'warning' || tone === 'danger';
  const Icon = isAlert ? TriangleAlert : Info;
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <View style={[styles.banner, { backgroundColor: colours[fill] }]}>
      <View>
        <Icon size={20} color={colours[content]} />
      </View>
      <View style={styles.body}>
        <AppText role={isAlert ? 'alert' : undefined} colour={content}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="bodyStrong" colour={content} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  body: { flex: 1 },
  action: { justifyContent: 'center', marginBottom: -SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
});
