import fc from 'fast-check';
import { buildEvent, buildRunPlan, buildSection } from '../../../test/support/builders';
import { getRunProgress } from './getRunProgress';

const SECTION_IDS = ['a', 'b', 'c', 'd'];
const sections = SECTION_IDS.map((id) => buildSection({ id, plannedSec: 60 }));
const runPlan = buildRunPlan({ sections });

function buildNext(sectionId, atMs) {
  return buildEvent('next', atMs, { sectionId });
}

function getSectionEnds(progress) {
  return progress.marks.map((mark) => mark.endedAtMs);
}

test('counts down from the target without events', () => {
  expect(getRunProgress(runPlan, [], 10_000)).toMatchObject({
    state: 'running',
    elapsedMs: 10_000,
    remainingMs: 230_000,
    sectionIndex: 0,
    marks: [{ sectionId: 'a', startedAtMs: 0, endedAtMs: null, skipped: false }],
  });
});

test('excludes a pause from elapsedMs', () => {
  const events = [buildEvent('pause', 10_000), buildEvent('resume', 50_000, { elapsedMs: 10_000 })];

  expect(getRunProgress(runPlan, events, 55_000).elapsedMs).toBe(15_000);
});

test('keeps running after the time is up', () => {
  expect(getRunProgress(runPlan, [], 250_000)).toMatchObject({
    state: 'running',
    remainingMs: -10_000,
  });
});

test('ends the run at next on the last section', () => {
  const events = SECTION_IDS.map((id, index) => buildNext(id, (index + 1) * 10_000));

  expect(getRunProgress(runPlan, events, 99_000)).toMatchObject({
    state: 'ended',
    elapsedMs: 40_000,
  });
});

test('keeps the earliest of two marks for one section', () => {
  const events = [buildNext('a', 58_000), buildNext('a', 55_000)];

  expect(getSectionEnds(getRunProgress(runPlan, events, 60_000))).toEqual([55_000, null]);
});

test('marks never-started sections as skipped at a mark for a later section', () => {
  const { marks } = getRunProgress(runPlan, [buildNext('c', 90_000)], 90_000);

  expect(marks.map((mark) => mark.skipped)).toEqual([false, true, true, false]);
});

test('ignores a mark for an unknown sectionId', () => {
  expect(getRunProgress(runPlan, [buildNext('unknown', 5000)], 9000).sectionIndex).toBe(0);
});

test('applies an event with a duplicate id once', () => {
  const event = buildEvent('adjustTarget', 1000, { deltaSec: 60 });

  expect(getRunProgress(runPlan, [event, event], 1000).targetSec).toBe(300);
});

test('loses no time when end is undone', () => {
  const events = [
    buildEvent('end', 180_000, { id: 'end' }),
    buildEvent('undo', 185_000, { eventIds: ['end'], elapsedMs: 180_000 }),
  ];

  expect(getRunProgress(runPlan, events, 185_000)).toMatchObject({
    state: 'running',
    elapsedMs: 185_000,
  });
});

test('applies cuts only to sections that have not started', () => {
  const cuts = ['a', 'b'].map((sectionId) => ({ sectionId, fromSec: 60, toSec: 30 }));

  const progress = getRunProgress(runPlan, [buildEvent('applyCuts', 1000, { cuts })], 1000);

  expect(progress.sections.map((section) => section.plannedSec)).toEqual([60, 30, 60, 60]);
});

test.each([
  ['within the first section', [], 30_000, 0],
  ['past the planned end of the first section', [], 75_000, 15_000],
  ['after an early mark', [buildNext('a', 20_000)], 30_000, -40_000],
])('projects the overrun %s', (_, events, atMs, expectedOverrunMs) => {
  expect(getRunProgress(runPlan, events, atMs).projectedOverrunMs).toBe(expectedOverrunMs);
});

describe('with marks from a disconnected watch', () => {
  const watchEvents = SECTION_IDS.map((id, index) => buildNext(id, (index + 1) * 60_000));

  test.each([
    ['next', buildNext('a', 55_000), [55_000, 120_000, 180_000, 240_000]],
    ['pause', buildEvent('pause', 10_000), [60_000, 120_000, 180_000, 240_000]],
    ['end', buildEvent('end', 10_000), [10_000, 120_000, 180_000, 240_000]],
  ])('keeps them after %s on the phone', (_, phoneEvent, expectedEnds) => {
    const progress = getRunProgress(runPlan, [phoneEvent, ...watchEvents], 300_000);

    expect(getSectionEnds(progress)).toEqual(expectedEnds);
  });

  test('does not depend on delivery order', () => {
    const events = [...watchEvents, buildNext('a', 55_000), buildEvent('pause', 55_000)];
    const expectedProgress = getRunProgress(runPlan, events, 300_000);

    fc.assert(
      fc.property(fc.shuffledSubarray(events, { minLength: events.length }), (shuffledEvents) => {
        expect(getRunProgress(runPlan, shuffledEvents, 300_000)).toEqual(expectedProgress);
      }),
      { seed: 1 },
    );
  });
});

describe('with autoAdvance', () => {
  const automaticPlan = buildRunPlan({ sections, autoAdvance: true });

  test('ends every section but the last at its planned time', () => {
    const progress = getRunProgress(automaticPlan, [], 500_000);

    expect(getSectionEnds(progress)).toEqual([60_000, 120_000, 180_000, null]);
  });

  test('measures the planned time from a manual mark', () => {
    const progress = getRunProgress(automaticPlan, [buildNext('a', 20_000)], 90_000);

    expect(getSectionEnds(progress)).toEqual([20_000, 80_000, null]);
  });

  test('does not advance while paused', () => {
    const progress = getRunProgress(automaticPlan, [buildEvent('pause', 70_000)], 500_000);

    expect(getSectionEnds(progress)).toEqual([60_000, null]);
  });
});
