import fc from 'fast-check';
import { arbitraryTalkTiming } from '../../../test/support/arbitraryTalkTiming';
import { buildSection, buildTalk } from '../../../test/support/builders';
import { fitTalkToTarget } from './fitTalkToTarget';
import { sumPlannedSec } from './sumPlannedSec';

function getFittedTimes(sectionFields, targetSec) {
  const sections = sectionFields.map((fields, index) =>
    buildSection({ id: `s${index}`, ...fields }),
  );
  const result = fitTalkToTarget(buildTalk({ sections }), targetSec);
  return result.sections.map((section) => section.plannedSec);
}

describe('with a fixed section and a protected ending', () => {
  const talk = buildTalk({
    protectedEndingSectionId: 'c',
    sections: [
      buildSection({ id: 'a', plannedSec: 300, fixed: true }),
      buildSection({ id: 'b', plannedSec: 600, minSec: 300 }),
      buildSection({ id: 'c', plannedSec: 120 }),
    ],
  });

  test('changes only the flexible section', () => {
    const { sections } = fitTalkToTarget(talk, 900);

    expect(sections.map((section) => section.plannedSec)).toEqual([300, 480, 120]);
  });

  test('reports the minimum for a target that is too short', () => {
    expect(fitTalkToTarget(talk, 600)).toEqual({
      ok: false,
      reason: 'targetTooShort',
      minTargetSec: 720,
    });
  });
});

test('weights sections by priority', () => {
  const sections = [
    { plannedSec: 100, priority: 5 },
    { plannedSec: 100, priority: 1 },
  ];

  expect(getFittedTimes(sections, 400)).toEqual([300, 100]);
});

test('clamps repeatedly until every section meets its minimum', () => {
  const sections = [
    { plannedSec: 100, minSec: 90 },
    { plannedSec: 100, minSec: 55 },
    { plannedSec: 100, minSec: 0 },
  ];

  expect(getFittedTimes(sections, 180)).toEqual([90, 55, 35]);
});

test('gives the rounding residue to the earliest of the highest-priority sections', () => {
  expect(getFittedTimes([{}, {}, {}], 101)).toEqual([31, 35, 35]);
});

test('passes on the residue that a lower bound cannot take', () => {
  expect(getFittedTimes([{ minSec: 33 }, {}, {}], 101)).toEqual([33, 33, 35]);
});

test('refuses a longer target without a flexible section', () => {
  const talk = buildTalk({ sections: [buildSection({ plannedSec: 60, fixed: true })] });

  expect(fitTalkToTarget(talk, 90)).toEqual({ ok: false, reason: 'noFlexibleSections' });
});

describe('for any talk and reachable target', () => {
  const arbitraryFit = fc
    .tuple(arbitraryTalkTiming, fc.oneof(fc.nat(20), fc.nat(20_000)))
    .map(([talk, extraSec]) => {
      const targetSec = fitTalkToTarget(talk, 0).minTargetSec + extraSec;
      return { talk, targetSec, result: fitTalkToTarget(talk, targetSec) };
    })
    .filter(({ result }) => result.reason !== 'noFlexibleSections');

  function assertProperty(check) {
    fc.assert(fc.property(arbitraryFit, check), { seed: 1, numRuns: 500 });
  }

  test('sums to the target', () => {
    assertProperty(({ result, targetSec }) => {
      expect(sumPlannedSec(result.sections)).toBe(targetSec);
    });
  });

  test('breaks no lower bound', () => {
    assertProperty(({ result }) => {
      const isTooShort = (section) => section.plannedSec < Math.max(section.minSec, 5);
      expect(result.sections.filter(isTooShort)).toEqual([]);
    });
  });

  test('changes no fixed or protected section', () => {
    assertProperty(({ talk, result }) => {
      const isInflexible = ({ id, fixed }) => fixed || id === talk.protectedEndingSectionId;
      expect(result.sections.filter(isInflexible)).toEqual(talk.sections.filter(isInflexible));
    });
  });
});
