import { getIntervalMs } from './getIntervalMs';

const HOUR_MS = 3_600_000;
const WALL_MS = 1_800_000_000_000;

describe.each([
  ['with boot ids', 'first', 'second'],
  ['without boot ids', null, null],
])('%s', (_, bootId, nextBootId) => {
  const earlier = { monotonicMs: 5 * HOUR_MS, wallMs: WALL_MS, bootId };

  test.each([0, HOUR_MS, -HOUR_MS])('ignores a wall-clock change of %d ms', (changeMs) => {
    const later = { monotonicMs: 5 * HOUR_MS + 9000, wallMs: WALL_MS + 9000 + changeMs, bootId };

    expect(getIntervalMs(earlier, later)).toBe(9000);
  });

  test('uses wall time across a reboot', () => {
    const later = { monotonicMs: 30_000, wallMs: WALL_MS + 90_000, bootId: nextBootId };

    expect(getIntervalMs(earlier, later)).toBe(90_000);
  });

  test('detects a reboot after the uptime has passed the earlier reading', () => {
    const later = { monotonicMs: 200_000, wallMs: WALL_MS + 260_000, bootId: nextBootId };

    expect(getIntervalMs({ ...earlier, monotonicMs: 100_000 }, later)).toBe(260_000);
  });

  test('returns at least the uptime if the clock was set back across a reboot', () => {
    const later = { monotonicMs: 30_000, wallMs: WALL_MS - HOUR_MS, bootId: nextBootId };

    expect(getIntervalMs(earlier, later)).toBe(30_000);
  });
});
