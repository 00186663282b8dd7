import { buildEvent, buildRun, buildSection, buildTalk } from '../../../test/support/builders';
import { getRunResult } from './getRunResult';

const sections = ['a', 'b', 'c'].map((id) => buildSection({ id, plannedSec: 60 }));
const talk = buildTalk({ sections });

function getStatuses(run) {
  return getRunResult(run).sections.map((section) => section.status);
}

test('rounds section times so that they add up to the duration', () => {
  const result = getRunResult(buildRun({ talk, actualSecs: [10.6, 10.6, 10.6] }));

  expect(result).toMatchObject({
    durationSec: 31,
    sections: [{ actualSec: 10 }, { actualSec: 11 }, { actualSec: 10 }],
  });
});

test('compares the duration with the adjusted target', () => {
  const events = [buildEvent('adjustTarget', 1000, { deltaSec: -60 }), buildEvent('end', 130_000)];

  expect(getRunResult(buildRun({ talk, events })).deltaSec).toBe(10);
});

test('distinguishes skipped, interrupted and not reached sections', () => {
  const events = [buildEvent('skip', 5000, { sectionId: 'a' }), buildEvent('end', 30_000)];

  expect(getStatuses(buildRun({ talk, events }))).toEqual(['skipped', 'interrupted', 'notReached']);
});

test.each([
  [149_000, 'interrupted'],
  [150_000, 'measured'],
])('reports the only section of a 300 s talk ended at %i ms as %s', (atMs, expectedStatus) => {
  expect(getStatuses(buildRun({ events: [buildEvent('end', atMs)] }))).toEqual([expectedStatus]);
});

test('does not report an automatic mark as measured', () => {
  const run = buildRun({
    talk: { ...talk, autoAdvance: true },
    events: [buildEvent('end', 170_000)],
  });

  expect(getStatuses(run)).toEqual(['automatic', 'automatic', 'automatic']);
});

test('measures a section between two manual marks of an auto-advancing run', () => {
  const run = buildRun({ talk: { ...talk, autoAdvance: true }, actualSecs: [50, 40, 70] });

  expect(getStatuses(run)).toEqual(['measured', 'measured', 'measured']);
});

test('shows an accepted cut beside the plan at Start', () => {
  const cuts = [{ sectionId: 'b', fromSec: 60, toSec: 30 }];
  const events = [buildEvent('applyCuts', 1000, { cuts }), buildEvent('end', 2000)];

  expect(getRunResult(buildRun({ talk, events })).sections[1]).toMatchObject({
    section: { plannedSec: 60 },
    cutToSec: 30,
  });
});

test('reads an abandoned run at its last activity', () => {
  const run = buildRun({ talk, events: [], abandonedAtMs: 45_000 });

  expect(getRunResult(run)).toMatchObject({ state: 'abandoned', durationSec: 45 });
});

test('replaces the abandoned label at a later end event', () => {
  const run = buildRun({ talk, events: [buildEvent('end', 90_000)], abandonedAtMs: 45_000 });

  expect(getRunResult(run)).toMatchObject({ state: 'ended', durationSec: 90 });
});
