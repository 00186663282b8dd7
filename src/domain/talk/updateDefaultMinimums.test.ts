import { buildSection, buildTalk } from '../../../test/support/builders';
import { fitTalkToTarget } from './fitTalkToTarget';
import { updateDefaultMinimums } from './updateDefaultMinimums';

test('moves only a default minimum with its fitted time', () => {
  const talk = buildTalk({
    sections: [
      buildSection({ id: 'default', plannedSec: 400 }),
      buildSection({ id: 'custom', plannedSec: 400, minSec: 120 }),
    ],
  });

  const sections = updateDefaultMinimums(talk.sections, fitTalkToTarget(talk, 600).sections);

  expect(sections.map((section) => section.minSec)).toEqual([150, 120]);
});
