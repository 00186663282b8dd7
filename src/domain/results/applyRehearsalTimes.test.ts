import { buildRun, buildSection, buildTalk } from '../../../test/support/builders';
import { applyRehearsalTimes } from './applyRehearsalTimes';
import { getRunResult } from './getRunResult';

/** Returns the outcome for a section of 100 s that took `actualSecs`, newest first. */
function getRehearsedSection(actualSecs, fields = {}) {
  const talk = buildTalk({ sections: [buildSection({ plannedSec: 100, ...fields })] });
  const results = actualSecs.map((sec) => getRunResult(buildRun({ talk, actualSecs: [sec] })));
  return applyRehearsalTimes(talk.sections, results)[0];
}

test.each([
  [[130], 130],
  [[120, 125], 123],
  [[90, 600, 110], 110],
  [[90, 90, 90, 200, 200, 200, 200], 90],
  [[90_000], 86_400],
])('plans the times %j as %i s', (actualSecs, expectedSec) => {
  expect(getRehearsedSection(actualSecs).section.plannedSec).toBe(expectedSec);
});

test('plans at least 5 s', () => {
  expect(getRehearsedSection([3], { plannedSec: 20 }).section.plannedSec).toBe(5);
});

test('ignores a time below a tenth of the planned time', () => {
  expect(getRehearsedSection([9, 120]).section.plannedSec).toBe(120);
});

test('moves a default minimum with the planned time', () => {
  expect(getRehearsedSection([30]).section).toMatchObject({ plannedSec: 30, minSec: 15 });
});

test('does not go below a minimum that the user set', () => {
  expect(getRehearsedSection([30], { minSec: 80 })).toMatchObject({
    section: { plannedSec: 80, minSec: 80 },
    exception: 'minimum',
  });
});

test('keeps a fixed section', () => {
  expect(getRehearsedSection([30], { fixed: true })).toMatchObject({
    section: { plannedSec: 100 },
    exception: 'fixed',
  });
});

test('keeps a section that was never measured', () => {
  expect(getRehearsedSection([])).toMatchObject({
    section: { plannedSec: 100 },
    exception: 'unmeasured',
  });
});
