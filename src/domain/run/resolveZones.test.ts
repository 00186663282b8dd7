import { DEFAULT_ZONES } from '../talk/defaultZones';
import { resolveZones } from './resolveZones';

function summarizeZones(zones) {
  return zones.map((zone) => [zone.level, zone.remainingSec]);
}

test('converts percentages of the target to seconds', () => {
  expect(summarizeZones(resolveZones(DEFAULT_ZONES, 300))).toEqual([
    ['inTime', 300],
    ['wrapUp', 75],
    ['finishNow', 30],
  ]);
});

test('sorts a fixed-time warning among the percentages', () => {
  const zones = [...DEFAULT_ZONES, { remainingSec: 300, colour: '#000000', hapticPattern: 'long' }];

  expect(summarizeZones(resolveZones(zones, 600))).toEqual([
    ['inTime', 600],
    ['headsUp', 300],
    ['wrapUp', 150],
    ['finishNow', 60],
  ]);
});
