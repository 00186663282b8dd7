import { buildSection, buildTalk } from '../../../test/support/builders';
import { getSectionsForTarget } from './getSectionsForTarget';

test('makes an only section that fills the target follow it', () => {
  const talk = buildTalk({ targetSec: 600, sections: [buildSection({ plannedSec: 600 })] });

  expect(getSectionsForTarget(talk, 1200)).toMatchObject([{ plannedSec: 1200, minSec: 600 }]);
});

test.each([
  ['a planned time of its own', [{ plannedSec: 300 }]],
  ['a minimum of its own', [{ plannedSec: 600, minSec: 500 }]],
  ['another section after it', [{ plannedSec: 600 }, { id: 'second' }]],
])('leaves a section with %s unchanged', (_, sectionFields) => {
  const talk = buildTalk({ targetSec: 600, sections: sectionFields.map(buildSection) });

  expect(getSectionsForTarget(talk, 1200)).toBe(talk.sections);
});
