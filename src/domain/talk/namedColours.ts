export const NAMED_COLOURS = {
  green: '#0B4D2C',
  lime: '#84CC16',
  mint: '#A7F3D0',
  teal: '#0F766E',
  sky: '#38BDF8',
  blue: '#3B4FD8',
  navy: '#172554',
  purple: '#7E22CE',
  lavender: '#C4B5FD',
  magenta: '#BE185D',
  pink: '#F9A8D4',
  red: '#A4161A',
  orange: '#C2410C',
  amber: '#FFC233',
  yellow: '#FEF08A',
  brown: '#78350F',
  black: '#000000',
  white: '#FFFFFF',
};

export type ColourName = keyof typeof NAMED_COLOURS;

export const COLOUR_NAMES = Object.keys(NAMED_COLOURS) as ColourName[];
