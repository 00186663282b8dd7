import fc from 'fast-check';
import { DEFAULT_ZONES } from '../domain/talk/defaultZones';
import { COLOURS_BY_SCHEME } from './colours';
import { getContrastRatio } from './getContrastRatio';
import { getZonePalette } from './getZonePalette';
import { TONE_COLOURS } from './tones';

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'danger'].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted'].map((fill) => [text, fill]),
  ),
  ...Object.values(TONE_COLOURS).map(({ content, fill }) => [content, fill]),
  ['onAccent', 'accent'],
];

function getCountdownContrast(zoneColour) {
  return getContrastRatio(zoneColour, getZonePalette(zoneColour).foreground);
}

test('computes a contrast ratio of 21 for black on white', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(COLOURS_BY_SCHEME))('in the %s scheme', (_, colours) => {
  test.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (text, fill) => {
    expect(getContrastRatio(colours[text], colours[fill])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(DEFAULT_ZONES)('the countdown on default zone $colour reaches 7:1', ({ colour }) => {
  expect(getCountdownContrast(colour)).toBeGreaterThanOrEqual(7);
});

test('the countdown on any colour reaches 4.5:1', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9A-F]{6}$/), (colour) => {
      expect(getCountdownContrast(colour)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
