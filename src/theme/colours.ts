const LIGHT_COLOURS = {
  background: '#F3F4F8',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEDF3',
  separator: '#DFE1EA',
  outline: '#82879A',
  text: '#14161F',
  textSecondary: '#555A6B',
  accent: '#3B4FD8',
  onAccent: '#FFFFFF',
  accentContainer: '#E3E6FC',
  onAccentContainer: '#2A3BB3',
  accentMuted: '#A9B2EE',
  plannedBar: '#B4B8C6',
  switchThumb: '#FFFFFF',
  danger: '#B3261E',
  dangerContainer: '#FCE6E3',
  success: '#14663A',
  successContainer: '#DFF3E6',
  warning: '#6B4A00',
  warningContainer: '#FFF0C7',
};

export type Colours = typeof LIGHT_COLOURS;

const DARK_COLOURS: Colours = {
  background: '#0E1016',
  surface: '#1B1E28',
  surfaceMuted: '#2A2E3B',
  separator: '#323646',
  outline: '#7C8195',
  text: '#F2F3F8',
  textSecondary: '#AAAFC0',
  accent: '#9CA9FF',
  onAccent: '#10153F',
  accentContainer: '#272E5C',
  onAccentContainer: '#CBD2FF',
  accentMuted: '#505BA8',
  plannedBar: '#5A5F72',
  switchThumb: '#FFFFFF',
  danger: '#FF9F94',
  dangerContainer: '#47201D',
  success: '#7FDCA4',
  successContainer: '#163826',
  warning: '#FFD56B',
  warningContainer: '#3D3010',
};

/** Replaces the zone colour, so that a paused timer is recognisable from a distance. */
export const PAUSED_RUN_COLOUR = '#323646';

export const COLOURS_BY_SCHEME = { light: LIGHT_COLOURS, dark: DARK_COLOURS };

export type ColourScheme = keyof typeof COLOURS_BY_SCHEME;
