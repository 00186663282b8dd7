import {
  buildEvent,
  buildRun,
  buildSection,
  buildSpeaker,
  buildTalk,
} from '../../../test/support/builders';
import { getRunResult } from './getRunResult';
import { getSpeakerTotals } from './getSpeakerTotals';

test('leaves a section that was not reached out of the planned time', () => {
  const talk = buildTalk({
    speakers: [buildSpeaker({ id: 'host', name: 'Host' })],
    sections: ['a', 'b'].map((id) => buildSection({ id, plannedSec: 60, speakerId: 'host' })),
  });

  const { sections } = getRunResult(buildRun({ talk, events: [buildEvent('end', 70_000)] }));

  expect(getSpeakerTotals(sections)).toMatchObject([{ plannedSec: 60, actualSec: 70 }]);
});
