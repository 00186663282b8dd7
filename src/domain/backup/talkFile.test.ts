import fc from 'fast-check';
import { arbitraryTalk } from '../../../test/support/arbitraryUserData';
import { buildSection, buildTalk } from '../../../test/support/builders';
import { formatTalkFile, parseTalkFile } from './talkFile';

function formatAndParseTalk(talkFields) {
  const text = formatTalkFile(buildTalk(talkFields), '2027-01-05T18:30:00.000Z');
  return parseTalkFile(Buffer.from(text));
}

test('keeps all content of a talk, and none of its storage fields', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryTalk, async ({ isArchived, createdAt, updatedAt, ...content }) => {
      expect(await formatAndParseTalk(content)).toEqual(content);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each([
  ['duplicateId', { sections: [buildSection(), buildSection()] }],
  ['brokenReference', { sections: [buildSection({ speakerId: 'unknown' })] }],
  ['invalidValue', { title: '' }],
])('refuses a talk with the fault %s', async (reason, talkFields) => {
  await expect(formatAndParseTalk(talkFields)).rejects.toMatchObject({ reason });
});

test('refuses more sections than any tier allows', async () => {
  const sections = Array.from({ length: 31 }, (_, index) => buildSection({ id: `s${index}` }));

  await expect(formatAndParseTalk({ sections })).rejects.toMatchObject({
    reason: 'invalidValue',
    location: 'talk.sections',
  });
});
