import { resolveFinishTime } from './resolveFinishTime';

function getWallMs(hour, minute, second = 0) {
  return new Date(2027, 0, 8, hour, minute, second).getTime();
}

test.each([
  ['later today', { hour: 16, minute: 30 }, getWallMs(16, 7), 1380],
  ['just after midnight', { hour: 0, minute: 10 }, getWallMs(23, 50), 1200],
  ['exactly 180 minutes away', { hour: 13, minute: 0 }, getWallMs(10, 0), 10_800],
  ['in the next minute', { hour: 10, minute: 1 }, getWallMs(10, 0, 20), 40],
])('returns the seconds until a time %s', (_, timeOfDay, wallMs, expectedTargetSec) => {
  expect(resolveFinishTime(timeOfDay, wallMs).targetSec).toBe(expectedTargetSec);
});

test.each([
  ['an earlier time today', { hour: 9, minute: 30 }, getWallMs(10, 0), 'passed'],
  ['the current minute', { hour: 10, minute: 0 }, getWallMs(10, 0), 'passed'],
  ['a time just before the last midnight', { hour: 23, minute: 55 }, getWallMs(0, 5), 'passed'],
  ['a time 181 minutes away', { hour: 13, minute: 1 }, getWallMs(10, 0), 'tooFar'],
])('refuses %s', (_, timeOfDay, wallMs, expectedReason) => {
  expect(resolveFinishTime(timeOfDay, wallMs)).toEqual({ ok: false, reason: expectedReason });
});

// jest.config.js sets the time zone to Europe/Berlin.
test.each([
  ['2027-10-31T02:50+02:00', { hour: 2, minute: 10 }],
  ['2027-10-31T02:10+01:00', { hour: 2, minute: 30 }],
  ['2027-03-28T01:50+01:00', { hour: 3, minute: 10 }],
])('returns 20 minutes from %s to %j at a daylight saving change', (timestamp, timeOfDay) => {
  expect(resolveFinishTime(timeOfDay, Date.parse(timestamp)).targetSec).toBe(1200);
});
