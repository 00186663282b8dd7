import type { Colours } from './colours';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLOURS: Record<Tone, { fill: keyof Colours; content: keyof Colours }> = {
  neutral: { fill: 'surfaceMuted', content: 'text' },
  accent: { fill: 'accentContainer', content: 'onAccentContainer' },
  success: { fill: 'successContainer', content: 'success' },
  warning: { fill: 'warningContainer', content: 'warning' },
  danger: { fill: 'dangerContainer', content: 'danger' },
};
