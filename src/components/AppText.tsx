import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Colours } from '../theme/colours';
import { useColours } from '../theme/ColourSchemeContext';

export const TEXT_STYLES = StyleSheet.create({
  display: { fontSize: 52, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 26, fontWeight: '700', fontVariant: ['tabular-nums'] },
  headline: { fontSize: 18, fontWeight: '600', fontVariant: ['tabular-nums'] },
  body: { fontSize: 16, fontVariant: ['tabular-nums'] },
  bodyStrong: { fontSize: 16, fontWeight: '600', fontVariant: ['tabular-nums'] },
  caption: { fontSize: 14, fontVariant: ['tabular-nums'] },
  captionStrong: { fontSize: 14, fontWeight: '600', fontVariant: ['tabular-nums'] },
});

type TextVariant = keyof typeof TEXT_STYLES;

// Both platforms scale large text less than body text.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.2, title: 1.5 };

type AppTextProps = TextProps & { variant?: TextVariant; colour?: keyof Colours };

export function AppText({
  variant = 'body',
  colour = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colours = useColours();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_STYLES[variant], { color: colours[colour] }, style]}
      {...textProps}
    />
  );
}
