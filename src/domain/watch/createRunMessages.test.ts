import { buildEvent, buildRun, buildSection, buildTalk } from '../../../test/support/builders';
import { createRunMessages } from './createRunMessages';
import { decodeWatchMessage } from './decodeWatchMessage';
import { encodeWatchMessage } from './encodeWatchMessage';

const TIMES = { revision: 1, atMs: 5000, wallMs: 1_800_000_005_000 };

/** Every text has its maximum length in four-byte characters. */
const LARGEST_TALK = buildTalk({
  title: '🎤'.repeat(80),
  speakers: [{ id: 'speaker', name: '🎤'.repeat(40), colour: '#000000' }],
  sections: Array.from({ length: 30 }, (_, index) =>
    buildSection({
      id: String(index).padStart(36, '0'),
      name: '🎤'.repeat(60),
      cue: '🎤'.repeat(280),
      speakerId: 'speaker',
      slideFrom: 9999,
      slideTo: 9999,
    }),
  ),
});

function getDecodedTypes(messages) {
  return messages.map((message) => decodeWatchMessage(encodeWatchMessage(message)).message?.type);
}

test('derives startedAtMs from atMs, so a wall clock change during the run does not shift it', () => {
  const [snapshot] = createRunMessages(buildRun({ startedAt: '2020-01-01T00:00:00Z' }), TIMES);

  expect(snapshot.startedAtMs).toBe(1_800_000_000_000);
});

test('the largest talk and a mark for each section fit in one snapshot', () => {
  const messages = createRunMessages(buildRun({ talk: LARGEST_TALK }), TIMES);

  expect(getDecodedTypes(messages)).toEqual(['snapshot']);
});

test('events that exceed the message limit follow as control messages', () => {
  const events = Array.from({ length: 300 }, (_, index) => buildEvent('pause', index));

  const messages = createRunMessages(buildRun({ talk: LARGEST_TALK, events }), TIMES);

  expect(getDecodedTypes(messages)).toEqual(['snapshot', ...Array(300).fill('control')]);
});
