import { getContrastRatio } from './getContrastRatio';

const BLACK = '#000000';
const WHITE = '#FFFFFF';
const HIGH_CONTRAST_RATIO = 7;

export type ZonePalette = {
  background: string;
  foreground: string;
  /** Translucent fill of secondary buttons. */
  control: string;
  /** Translucent fill of cards; it raises the contrast of `foreground`. */
  panel: string;
  /** Translucent fill of the timeline's unused time. */
  track: string;
  isDark: boolean;
};

/** Derives colours for any `#RRGGBB` background. Black or white always reaches 4.5:1. */
export function getZonePalette(background: string): ZonePalette {
  const isDark = getContrastRatio(background, WHITE) >= getContrastRatio(background, BLACK);
  const foreground = isDark ? WHITE : BLACK;
  const panel = `${isDark ? BLACK : WHITE}47`;
  const hasHighContrast = getContrastRatio(background, foreground) >= HIGH_CONTRAST_RATIO;
  const control = hasHighContrast ? `${foreground}26` : panel;
  return { background, foreground, control, panel, track: `${foreground}47`, isDark };
}
