import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { RunButtonRow } from './RunButtonRow';
import { RunText } from './RunText';
import { ZonePaletteContext } from './ZonePaletteContext';

type RunPanelProps = { title: string; children: ReactNode; buttons: ReactNode };

/** A sheet inside the run screen. It never covers the countdown. */
export function RunPanel({ title, children, buttons }: RunPanelProps): ReactElement {
  const palette = use(ZonePaletteContext);
  return (
    <View style={[styles.panel, { backgroundColor: palette.panel }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <RunText role="heading" size="small">
          {title}
        </RunText>
        {children}
      </ScrollView>
      <RunButtonRow>{buttons}</RunButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.card + SPACING.sm },
  content: { gap: SPACING.md, padding: SPACING.xs },
});
