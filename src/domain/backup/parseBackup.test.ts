import { buildBackupText } from '../../../test/support/buildBackupText';
import { buildRun, buildSection, buildSpeaker, buildTalk } from '../../../test/support/builders';
import { parseBackup } from './parseBackup';
import { ignoreProgress } from './ReportProgress';
import { formatTalkFile } from './talkFile';

const TALK = buildTalk({
  speakers: [buildSpeaker({ id: 'host', name: 'Host' })],
  sections: [
    buildSection({ id: 'intro', speakerId: 'host', slideFrom: 2, slideTo: 4 }),
    buildSection({ id: 'demo' }),
  ],
});

function parseText(text) {
  return parseBackup(Buffer.from(text), ignoreProgress);
}

async function parseEditedBackup(editFile) {
  const file = JSON.parse(
    await buildBackupText({ talks: [TALK], runs: [buildRun({ talk: TALK })] }),
  );
  editFile(file);
  return parseText(JSON.stringify(file));
}

test('refuses a newer schemaVersion before it checks any value', async () => {
  const result = parseEditedBackup((file) => Object.assign(file, { schemaVersion: 2, runs: {} }));

  await expect(result).rejects.toMatchObject({ reason: 'newerVersion' });
});

test('refuses a talk file', async () => {
  const result = parseText(formatTalkFile(TALK, '2027-01-05T18:30:00.000Z'));

  await expect(result).rejects.toMatchObject({ reason: 'otherFileKind' });
});

test("refuses another program's JSON that has a schemaVersion", async () => {
  const result = parseText('{"schemaVersion":39,"panels":[]}');

  await expect(result).rejects.toMatchObject({ reason: 'unknownFormat' });
});

test.each([
  ['talks.id = talk', ({ talks }) => talks.push(talks[0])],
  ['sections.id = intro', ({ sections }) => sections.push(sections[0])],
  ['speakers.id = host', ({ speakers }) => speakers.push(speakers[0])],
  ['runs.id = run', ({ runs }) => runs.push(runs[0])],
  ['runs.events.id = run-event-0', ({ runs: [{ events }] }) => events.push(events[0])],
  ['runs.plan.sections.id = intro', ({ runs: [{ plan }] }) => plan.sections.push(plan.sections[0])],
])('refuses the duplicate %s', async (location, editFile) => {
  await expect(parseEditedBackup(editFile)).rejects.toMatchObject({
    reason: 'duplicateId',
    location,
  });
});

test.each([
  ['sections.talkId = x', ({ sections }) => (sections[0].talkId = 'x')],
  ['sections.speakerId = host', ({ speakers }) => speakers.pop()],
  ['speakers.talkId = x', ({ speakers }) => (speakers[0].talkId = 'x')],
  ['protectedEndingSectionId = x', ({ talks }) => (talks[0].protectedEndingSectionId = 'x')],
  ['runs.talkId = x', ({ runs }) => (runs[0].talkId = 'x')],
  ['runs.events.sectionId = x', ({ runs }) => (runs[0].events[0].sectionId = 'x')],
  ['marks.runId = run', ({ runs }) => runs.pop()],
])('refuses the broken reference %s', async (location, editFile) => {
  await expect(parseEditedBackup(editFile)).rejects.toMatchObject({
    reason: 'brokenReference',
    location,
  });
});

test.each([
  ['schemaVersion', (file) => (file.schemaVersion = '1')],
  ['runs', (file) => delete file.runs],
  ['talks[0]', ({ talks }) => (talks[0] = null)],
  ['talks[0].title', ({ talks }) => (talks[0].title = 'x'.repeat(81))],
  ['talks[0].targetSec', ({ talks }) => (talks[0].targetSec = '600')],
  ['talks[0].zones', ({ talks }) => (talks[0].zones = [])],
  ['talks[0].sections', (file) => (file.sections = [])],
  ['sections[1].minSec', ({ sections }) => (sections[1].minSec = 61)],
  ['sections[0].slideTo', ({ sections }) => (sections[0].slideTo = 1)],
  ['sections[0].priority', ({ sections }) => (sections[0].priority = 6)],
  ['speakers[0].colour', ({ speakers }) => (speakers[0].colour = 'red')],
  ['runs[0].startedAt', ({ runs }) => (runs[0].startedAt = '2027-02-30T09:00:00Z')],
  ['runs[0].plan.sections', ({ runs }) => (runs[0].plan.sections = [])],
  ['runs[0].events[1].atMs', ({ runs }) => (runs[0].events[1].atMs = -1)],
  ['marks[0].skipped', ({ marks }) => (marks[0].skipped = 'no')],
])('refuses an invalid value at %s', async (location, editFile) => {
  await expect(parseEditedBackup(editFile)).rejects.toMatchObject({
    reason: 'invalidValue',
    location,
  });
});

test('orders sections by their order field', async () => {
  const backup = await parseEditedBackup(({ sections }) => sections.reverse());

  expect(backup.talks[0].sections.map(({ id }) => id)).toEqual(['intro', 'demo']);
});

test('converts a timestamp with an offset to UTC', async () => {
  const backup = await parseEditedBackup(
    ({ runs }) => (runs[0].startedAt = '2027-01-02T09:00:00+09:00'),
  );

  expect(backup.runs[0].startedAt).toBe('2027-01-02T00:00:00.000Z');
});

test('abandons a run whose events do not end it', async () => {
  const backup = await parseEditedBackup(({ runs }) => runs[0].events.pop());

  expect(backup.runs[0].abandonedAtMs).toBe(0);
});
