import { buildEvent, buildRun, buildSection, buildTalk } from '../../../test/support/builders';
import { getRunResult } from './getRunResult';
import { getSpeakerTotals } from './getSpeakerTotals';

test('leaves a section that was not reached out of the planned time', () => {
  const talk = buildTalk({
    speakers: [{ id: 'host', name: 'Host', colour: '#3B4FD8' }],
    sections: ['a', 'b'].map((id) => buildSection({ id, plannedSec: 60, speakerId: 'host' })),
  });

  const { sections } = getRunResult(buildRun({ talk, events: [buildEvent('end', 70_000)] }));

  expect(getSpeakerTotals(sections)).toMatchObject([{ plannedSec: 60, actualSec: 70 }]);
});
