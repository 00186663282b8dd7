import { use, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, type TextProps } from 'react-native';
import { ZonePaletteContext } from './ZonePaletteContext';

const FONT_SIZES = { small: 17, medium: 20, large: 24, title: 28 };
const TABLET_MIN_SIZE = 600;
const TABLET_FONT_SCALE = 1.4;

// This text is already large, and it shares a fixed height with the countdown.
const MAX_FONT_SCALE = 1.3;

type RunTextProps = TextProps & { size?: keyof typeof FONT_SIZES };

export function RunText({ size = 'medium', style, ...textProps }: RunTextProps): ReactElement {
  const { foreground } = use(ZonePaletteContext);
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width, height) >= TABLET_MIN_SIZE ? TABLET_FONT_SCALE : 1;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, { color: foreground, fontSize: FONT_SIZES[size] * scale }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontWeight: '500', fontVariant: ['tabular-nums'] },
});
