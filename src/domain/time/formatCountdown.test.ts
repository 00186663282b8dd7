import { formatCountdown } from './formatCountdown';

test.each([
  [300_000, '5:00'],
  [299_999, '5:00'],
  [299_000, '4:59'],
  [1, '0:01'],
  [0, '0:00'],
  [-999, '0:00'],
  [-1000, '+0:01'],
  [3_599_000, '59:59'],
  [5_400_000, '1:30:00'],
  [-3_600_000, '+1:00:00'],
])('formats remainingMs %d as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
