import { Platform } from 'react-native';

// Advance widths of the bold system font's tabular glyphs (San Francisco, Roboto), in em.
const DIGIT_WIDTH_EM = Platform.select({ ios: 0.65, default: 0.58 });
const COLON_WIDTH_EM = 0.3;

/** The digits' height of 0.71 em, plus a margin. */
const TIMER_HEIGHT_EM = 0.76;

/** Returns the largest font size at which `text` fits. It depends on the pattern, not the digits. */
export function getTimerFontSize(text: string, maxWidth: number, maxHeight: number): number {
  const colonCount = text.split(':').length - 1;
  const widthEm = colonCount * COLON_WIDTH_EM + (text.length - colonCount) * DIGIT_WIDTH_EM;
  return Math.floor(Math.min(maxWidth / widthEm, maxHeight / TIMER_HEIGHT_EM));
}
