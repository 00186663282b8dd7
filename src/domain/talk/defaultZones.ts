import type { Zone } from './Talk';

export const DEFAULT_ZONES: Zone[] = [
  { remainingPct: 100, colour: '#0B4D2C', hapticPattern: 'none' },
  { remainingPct: 25, colour: '#FFC233', hapticPattern: 'short' },
  { remainingPct: 10, colour: '#A4161A', hapticPattern: 'double' },
];
