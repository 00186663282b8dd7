import fc from 'fast-check';
import { arbitraryTalkTiming } from '../../../test/support/arbitraryTalkTiming';
import { buildEvent, buildRunPlan, buildSection } from '../../../test/support/builders';
import { sumBy } from '../sumBy';
import { createRecoveryPlan } from './createRecoveryPlan';
import { getRunProgress } from './getRunProgress';

/** Returns the plan for a run that is `overrunMs` past the planned end of its first section. */
function createPlanForOverrun(overrunMs, upcomingSections) {
  const sections = [{ id: 'intro', plannedSec: 60 }, ...upcomingSections].map(buildSection);
  const runPlan = buildRunPlan({ sections });
  return createRecoveryPlan(runPlan, getRunProgress(runPlan, [], 60_000 + overrunMs));
}

test('returns null at an overrun of exactly 30 s', () => {
  expect(createPlanForOverrun(30_000, [{ id: 'demo', plannedSec: 240 }])).toBeNull();
});

test('rounds the overrun up to seconds', () => {
  const recoveryPlan = createPlanForOverrun(30_001, [{ id: 'demo', plannedSec: 240 }]);

  expect(recoveryPlan.cuts).toEqual([{ sectionId: 'demo', fromSec: 240, toSec: 209 }]);
});

test.each([
  ['the lowest priority', { priority: 1, minSec: 200 }, { priority: 5, minSec: 10 }, 'demo'],
  ['the most time above its minimum', { minSec: 100 }, { minSec: 200 }, 'demo'],
  ['the later position', { minSec: 100 }, { minSec: 100 }, 'market'],
])('cuts the section with %s first', (_, demoFields, marketFields, expectedSectionId) => {
  const recoveryPlan = createPlanForOverrun(40_000, [
    { id: 'demo', plannedSec: 240, ...demoFields },
    { id: 'market', plannedSec: 240, ...marketFields },
  ]);

  expect(recoveryPlan.cuts).toEqual([{ sectionId: expectedSectionId, fromSec: 240, toSec: 200 }]);
});

test('reports the overrun that cannot be absorbed', () => {
  const recoveryPlan = createPlanForOverrun(90_000, [{ id: 'demo', plannedSec: 60, minSec: 0 }]);

  expect(recoveryPlan).toEqual({
    cuts: [{ sectionId: 'demo', fromSec: 60, toSec: 5 }],
    remainingOverrunSec: 35,
  });
});

describe('for any talk that is behind', () => {
  const arbitraryRecovery = fc
    .tuple(arbitraryTalkTiming, fc.nat(), fc.integer({ min: 30_001, max: 3_600_000 }))
    .map(([talk, position, overrunMs]) => {
      const runPlan = buildRunPlan(talk);
      const startedSections = runPlan.sections.slice(0, 1 + (position % runPlan.sections.length));
      const events = startedSections
        .slice(0, -1)
        .map((section, index) => buildEvent('next', index, { sectionId: section.id }));
      const atMs = sumBy(startedSections, (section) => section.plannedSec * 1000) + overrunMs;
      const recoveryPlan = createRecoveryPlan(runPlan, getRunProgress(runPlan, events, atMs));
      const cutSections = recoveryPlan.cuts.map((cut) => ({
        ...runPlan.sections.find((section) => section.id === cut.sectionId),
        toSec: cut.toSec,
        isProtected: cut.sectionId === runPlan.protectedEndingSectionId,
        hasStarted: startedSections.some((section) => section.id === cut.sectionId),
      }));
      return { ...recoveryPlan, cutSections, overrunMs };
    });

  function assertProperty(check) {
    fc.assert(fc.property(arbitraryRecovery, check), { seed: 1, numRuns: 500 });
  }

  test.each([
    ['below its lower bound', (section) => section.toSec < Math.max(section.minSec, 5)],
    ['that is fixed', (section) => section.fixed],
    ['that is the protected ending', (section) => section.isProtected],
    ['that has started', (section) => section.hasStarted],
  ])('never cuts a section %s', (_, isForbidden) => {
    assertProperty(({ cutSections }) => {
      expect(cutSections.filter(isForbidden)).toEqual([]);
    });
  });

  test('accounts for the whole overrun', () => {
    assertProperty(({ cuts, remainingOverrunSec, overrunMs }) => {
      const cutSec = sumBy(cuts, (cut) => cut.fromSec - cut.toSec);
      expect(cutSec + remainingOverrunSec).toBe(Math.ceil(overrunMs / 1000));
    });
  });
});
