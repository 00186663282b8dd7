import { buildBackupText } from '../../../test/support/buildBackupText';
import { buildEvent, buildRun, buildTalk } from '../../../test/support/builders';

const TALK = buildTalk({ title: '質疑応答' });
const RUNS = ['newest', 'middle', 'oldest'].map((id) => buildRun({ id, talk: TALK }));

async function writeBackup(content) {
  return JSON.parse(await buildBackupText(content));
}

test('writes exactly the documented top-level keys', async () => {
  expect(await writeBackup({ exportedAt: '2027-01-05T18:30:00.000Z' })).toEqual({
    schemaVersion: 1,
    exportedAt: '2027-01-05T18:30:00.000Z',
    talks: [],
    sections: [],
    speakers: [],
    runs: [],
    marks: [],
  });
});

test('derives state, endedAt and marks from the events', async () => {
  const file = await writeBackup({ talks: [TALK], runs: [buildRun({ actualSecs: [290] })] });

  expect(file).toMatchObject({
    runs: [{ state: 'ended', endedAt: '2027-01-02T09:04:50.000Z' }],
    marks: [
      {
        runId: 'run',
        sectionId: 'talk-section',
        startedAtMs: 0,
        endedAtMs: 290_000,
        skipped: false,
      },
    ],
  });
});

test('clears a talkId that names no talk in the backup', async () => {
  const file = await writeBackup({ talks: [], runs: [buildRun()] });

  expect(file.runs[0].talkId).toBeNull();
});

test('omits an event that names no section of the plan', async () => {
  const events = [buildEvent('next', 1000, { sectionId: 'unknown' }), buildEvent('end', 2000)];

  const file = await writeBackup({ runs: [buildRun({ events })] });

  expect(file.runs[0].events.map(({ id }) => id)).toEqual(['end-2000']);
});

test.each([
  [0, ['newest', 'middle', 'oldest']],
  [1, ['newest', 'middle']],
])(
  'with maxBytes %i below the full size, writes the runs %j',
  async (missingBytes, expectedIds) => {
    const content = { talks: [TALK], runs: RUNS };
    const maxBytes = Buffer.byteLength(await buildBackupText(content)) - missingBytes;

    const file = await writeBackup({ ...content, maxBytes });

    expect(file.runs.map(({ id }) => id)).toEqual(expectedIds);
    expect(file.marks.map(({ runId }) => runId)).toEqual(expectedIds);
  },
);

test('throws if the talks alone exceed maxBytes', async () => {
  await expect(writeBackup({ talks: [TALK], maxBytes: 200 })).rejects.toThrow(
    'The talks alone exceed maxBytes (200)',
  );
});
