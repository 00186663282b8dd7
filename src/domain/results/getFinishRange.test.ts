import { buildEvent, buildRun, buildSection, buildTalk } from '../../../test/support/builders';
import { getFinishRange } from './getFinishRange';
import { getRunResult } from './getRunResult';

const sections = ['a', 'b'].map((id) => buildSection({ id, plannedSec: 100 }));
const talk = buildTalk({ sections });

function buildResult(durationSec, fields = {}) {
  return getRunResult(buildRun({ talk, actualSecs: [100, durationSec - 100], ...fields }));
}

test('spans the five newest durations', () => {
  const results = [210, 190, 230, 200, 205, 400].map((durationSec) => buildResult(durationSec));

  expect(getFinishRange(talk, results)).toEqual({ minSec: 190, maxSec: 230, runCount: 5 });
});

test('still uses runs from before a change of the planned times', () => {
  const replannedSections = sections.map((section) => ({ ...section, plannedSec: 110 }));
  const results = Array(3).fill(buildResult(220));

  expect(getFinishRange({ ...talk, sections: replannedSections }, results)?.maxSec).toBe(220);
});

test.each([
  ['is a partial rehearsal', { isPartial: true }],
  ['ended in its first section', { events: [buildEvent('end', 150_000)] }],
  ['ended before half its target', { actualSecs: [5, 5] }],
  ['had another target', { talk: { ...talk, targetSec: 300 } }],
  ['had other sections', { talk: { ...talk, sections: [sections[0], buildSection({ id: 'c' })] } }],
])('is null when one of three runs %s', (_description, fields) => {
  const results = [buildResult(200), buildResult(200), buildResult(200, fields)];

  expect(getFinishRange(talk, results)).toBeNull();
});
