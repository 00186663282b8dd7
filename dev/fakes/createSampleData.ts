import { createSection } from '../../src/domain/talk/createSection';
import { createTalkContent, type TalkContent } from '../../src/domain/talk/createTalkContent';
import type { Talk } from '../../src/domain/talk/Talk';
import { createTalkFromFormat } from '../../src/domain/talk/talkFormats';
import { formats } from '../../src/i18n/en/formats';
import { createEndedRun } from './createEndedRun';
import type { DeviceSeed } from './seedDevice';

const DAY_MS = 24 * 3600 * 1000;

const PITCH = createTalkContent({
  title: 'Seed round pitch',
  targetSec: 600,
  protectedEndingSectionId: 'ask',
  speakers: [
    { id: 'first', name: 'Speaker 1', colour: '#3B4FD8' },
    { id: 'second', name: 'Speaker 2', colour: '#C2410C' },
  ],
  sections: [
    {
      id: 'opening',
      name: 'Opening',
      plannedSec: 60,
      speakerId: 'first',
      slideFrom: 1,
      slideTo: 2,
    },
    {
      id: 'problem',
      name: 'Problem',
      plannedSec: 120,
      speakerId: 'first',
      slideFrom: 3,
      slideTo: 5,
      cue: 'Three teams, one spreadsheet. Pause after the number.',
    },
    {
      id: 'demo',
      name: 'Demo',
      plannedSec: 240,
      priority: 4,
      speakerId: 'second',
      slideFrom: 6,
      slideTo: 9,
    },
    { id: 'market', name: 'Market', plannedSec: 120, priority: 2, speakerId: 'first' },
    { id: 'ask', name: 'The ask', plannedSec: 60, speakerId: 'first' },
  ].map(createSection),
});

const PITCH_SECTION_TIMES = [
  [75, 150, 330, 130, 55],
  [62, 135, 320, 121, 50],
  [55, 118, 245, 110, 58],
  [58, 125, 300, 115, 60],
  [40, 120, 310, 112, 60],
];

/** Two talks with runs on the days before `wallMs`. */
export function createSampleData(wallMs: number): DeviceSeed {
  const getTimestamp = (ageDays: number): string =>
    new Date(wallMs - ageDays * DAY_MS).toISOString();
  const createTalk = (id: string, content: TalkContent, ageDays: number): Talk => ({
    ...content,
    id,
    isArchived: false,
    createdAt: getTimestamp(ageDays),
    updatedAt: getTimestamp(ageDays),
  });
  const pitch = createTalk('sample-pitch', PITCH, 6);
  const conferenceTalk = createTalk(
    'sample-conference',
    createTalkFromFormat('conference', 'Scaling Postgres', (key) => formats.sections[key]),
    9,
  );
  const rehearsals = PITCH_SECTION_TIMES.map((actualSecs, index) =>
    createEndedRun(pitch, actualSecs, {
      id: `sample-rehearsal-${index}`,
      mode: 'practice',
      startedAt: getTimestamp(PITCH_SECTION_TIMES.length - index),
    }),
  );
  const liveRun = createEndedRun(conferenceTalk, [110, 250, 545, 115, 165], {
    id: 'sample-live',
    startedAt: getTimestamp(8),
  });
  return { talks: [pitch, conferenceTalk], runs: [liveRun, ...rehearsals] };
}
