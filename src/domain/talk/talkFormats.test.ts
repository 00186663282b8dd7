import { createTalkFromFormat, FORMAT_IDS } from './talkFormats';

test.each([
  ['lightning', 300],
  ['pitch', 600],
  ['conference', 1200],
  ['panel', 2700],
])('gives %s a targetSec of %d', (formatId, expectedTargetSec) => {
  expect(createTalkFromFormat(formatId, 'Title', String).targetSec).toBe(expectedTargetSec);
});

test.each(FORMAT_IDS)('keeps %s within the five sections of the free tier', (formatId) => {
  expect(createTalkFromFormat(formatId, 'Title', String).sections.length).toBeLessThanOrEqual(5);
});
