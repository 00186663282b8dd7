import fc from 'fast-check';
import { parseDuration } from './parseDuration';

test.each([
  ['5', 300],
  ['1.5', 90],
  ['2,5', 150],
  ['.5', 30],
  ['0', 0],
])('reads the bare number %s as minutes', (text, expectedSec) => {
  expect(parseDuration(text)).toBe(expectedSec);
});

test.each([
  ['4:30', 270],
  ['00:45', 45],
  ['90:00', 5400],
  ['1:30:00', 5400],
  ['4:30 min', 270],
  ['1:30 h', 5400],
])('reads the clock value %s', (text, expectedSec) => {
  expect(parseDuration(text)).toBe(expectedSec);
});

test.each([
  ['90s', 90],
  ['3 min', 180],
  ['1.5m', 90],
  ['1,5 min', 90],
  ['2 hours', 7200],
  ['5-minute', 300],
  ["5'", 300],
  ['2 Std.', 7200],
  ['2 Minuten', 120],
  ['20 Sek.', 20],
  ['1 hora', 3600],
  ['3 minutos', 180],
  ['30 segundos', 30],
  ['2 heures', 7200],
  ['4 mn', 240],
  ['45 secondes', 45],
  ['1時間', 3600],
  ['3分間', 180],
  ['30秒', 30],
])('reads the number and unit %s', (text, expectedSec) => {
  expect(parseDuration(text)).toBe(expectedSec);
});

test.each([
  ['1m30', 90],
  ['1h15', 4500],
  ['1h 2m 3s', 3723],
  ['1 min, 15 sec', 75],
  ['1 minute and 30 seconds', 90],
  [`2'30"`, 150],
  ['1分30秒', 90],
  ['1分半', 90],
  ['1時間半', 5400],
])('adds the components of %s', (text, expectedSec) => {
  expect(parseDuration(text)).toBe(expectedSec);
});

test.each(['3 MIN', '  3 \t min\n', '3\u00A0min', '３ｍｉｎ', '３：００', '3 : 00'])(
  'ignores letter case, spacing and character width in %j',
  (text) => {
    expect(parseDuration(text)).toBe(180);
  },
);

test('rounds to whole seconds', () => {
  expect(parseDuration('0.33 min')).toBe(20);
});

test.each([
  '',
  ' ',
  'min',
  '-5',
  '4:60',
  '4:5',
  '1:2:3:4',
  '1m75',
  '30s 1m',
  '5 5',
  '1e3',
  '1,500',
  '3 months',
  '2-3 min',
  '12345678901234567890',
])('returns null for %j', (text) => {
  expect(parseDuration(text)).toBeNull();
});

test('returns null or a non-negative integer for any text', () => {
  const fragment = fc.constantFrom(
    '0',
    '1',
    '59',
    '９',
    ':',
    '.',
    ',',
    ' ',
    '-',
    'h',
    'm',
    's',
    '半',
  );
  const durationLikeText = fc.array(fragment).map((fragments) => fragments.join(''));

  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), durationLikeText), (text) => {
      expect(String(parseDuration(text))).toMatch(/^(null|\d+)$/);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
