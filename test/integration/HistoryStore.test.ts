import { autorun, when } from 'mobx';
import { EMPTY_RUN_FILTER } from '../../src/domain/results/RunFilter';
import { buildEvent, buildSection, buildTalk } from '../support/builders';
import { buildRunSeries } from '../support/buildRunSeries';
import { createTestServices } from '../support/createTestServices';
import { createTestStores } from '../support/createTestStores';
import { loadStoredRuns } from '../support/loadStoredRuns';

const ALL_RESULTS = { kind: 'history', filter: EMPTY_RUN_FILTER };
const talk = buildTalk({ sections: ['a', 'b'].map((id) => buildSection({ id, plannedSec: 100 })) });

let services;
let stores;

async function storeRuns(fieldsByRun, tier = 'pro') {
  const runs = buildRunSeries(fieldsByRun.map((fields) => ({ talk, ...fields })));
  services = await createTestServices({ tier, talks: [talk], runs });
  stores = await createTestStores(services);
}

async function loadValue(query) {
  await when(() => query.state.status !== 'loading');
  return query.value;
}

function loadStatistics(filter = EMPTY_RUN_FILTER) {
  return loadValue(stores.historyStore.createStatisticsQuery(filter));
}

describe('statistics', () => {
  test.each([
    ['at its target in whole seconds', 1, { actualSecs: [100, 100.9] }],
    ['one second over', 0, { actualSecs: [100, 101] }],
    ['at half its target', 1, { actualSecs: [50, 50] }],
    [
      'within an extended target',
      1,
      { events: [buildEvent('adjustTarget', 1000, { deltaSec: 60 }), buildEvent('end', 250_000)] },
    ],
  ])('give a live run that ended %s an onTimeRunCount of %i', async (_, onTimeRunCount, fields) => {
    await storeRuns([fields]);

    expect((await loadStatistics()).totals).toMatchObject({ liveRunCount: 1, onTimeRunCount });
  });

  test.each([
    ['a partial rehearsal', { isPartial: true }],
    ['an abandoned run', { actualSecs: [150], abandonedAtMs: 190_000 }],
    ['a run ended before half its target', { actualSecs: [50, 49] }],
  ])('leave %s out of the totals and the trend', async (_description, fields) => {
    await storeRuns([fields]);

    expect(await loadStatistics()).toMatchObject({ totals: { runCount: 0 }, trend: [] });
  });

  test('average the measured times of ended runs, partial rehearsals included', async () => {
    await storeRuns([
      { actualSecs: [110, 80] },
      { talk: { ...talk, sections: [talk.sections[0]] }, actualSecs: [130], isPartial: true },
      { actualSecs: [500], abandonedAtMs: 600_000 },
      { events: [buildEvent('end', 900_000)] },
      { actualSecs: [2, 2] },
    ]);

    const [{ sections }] = await loadValue(
      stores.historyStore.createTalkAveragesQuery(EMPTY_RUN_FILTER),
    );

    expect(sections).toMatchObject([
      { sectionId: 'a', averageDeltaSec: 20, runCount: 2 },
      { sectionId: 'b', averageDeltaSec: -20, runCount: 1 },
    ]);
  });

  test('list the trend of the selected mode oldest first', async () => {
    await storeRuns([
      { actualSecs: [100, 130], mode: 'practice' },
      { actualSecs: [100, 120] },
      { actualSecs: [100, 110], mode: 'practice' },
    ]);

    const { trend } = await loadStatistics({ talkId: talk.id, mode: 'practice' });

    expect(trend).toMatchObject([{ deltaSec: 30 }, { deltaSec: 10 }]);
  });
});

test('a filter reveals no older result without Pro', async () => {
  await storeRuns([{}, ...Array(3).fill({ talkId: null })], 'free');

  const list = stores.historyStore.createSummaryList('free', { talkId: talk.id, mode: null });
  await when(() => !list.pendingQuery);

  expect(list.summaries.map(({ id }) => id)).toEqual(['run-3', 'run-2', 'run-1']);
});

test('the loaded pages of History stay complete after a result is discarded', async () => {
  await storeRuns(Array(60).fill({}));
  const list = stores.historyStore.createSummaryList('pro', EMPTY_RUN_FILTER);
  const stopObserving = autorun(() => list.summaries);
  await when(() => list.summaries.length === 50);
  list.loadNextPage();
  await when(() => list.summaries.length === 60);

  stores.runStore.discardRun('run-59');
  await when(() => list.summaries[0].id === 'run-58');

  expect(list.summaries).toHaveLength(59);
  stopObserving();
});

test.each([
  ['the talk', 'insert into "sections"'],
  ['both', 'insert'],
])('a run keeps its new talk after a failed write of %s', async (_description, failingSql) => {
  await storeRuns([{ talkId: null }]);
  const storedRun = await stores.savedRunStore.loadRun('run-0');
  services.sqlDriver.shouldFail = ({ sql }) => sql.startsWith(failingSql);
  stores.savedRunStore.saveRun(storedRun);
  const newTalk = stores.talkStore.addTalk(talk);
  stores.runStore.assignRunToTalk(storedRun.run, newTalk.id);
  await stores.writeQueue.flushWrites();

  services.sqlDriver.shouldFail = () => false;
  await stores.writeQueue.flushWrites();

  expect(await loadStoredRuns(services)).toMatchObject([{ talkId: newTalk.id }]);
});

test('the coach reads no run that came after the result', async () => {
  await storeRuns(Array(5).fill({ actualSecs: [150, 100] }));
  const { run } = await stores.savedRunStore.loadRun('run-1');

  const notes = await loadValue(stores.historyStore.createCoachQuery(run));

  expect(notes).toMatchObject([{ kind: 'overTarget' }, { kind: 'sectionOver' }]);
});

describe('the export of a long history', () => {
  test('has every run in the CSV, also where runs share a start time', async () => {
    await storeRuns(Array(250).fill({ startedAt: '2027-01-02T09:00:00.000Z' }));

    await stores.historyStore.createReportExporter().exportReport(ALL_RESULTS, 'csv');

    expect(services.files.sharedFiles[0].text.trimEnd().split('\r\n')).toHaveLength(501);
  });

  test('says in the PDF that it lists only the newest runs', async () => {
    await storeRuns(Array(501).fill({}));

    await stores.historyStore.createReportExporter().exportReport(ALL_RESULTS, 'pdf');

    expect(services.files.sharedFiles[0].text).toContain('The newest 500 of 501 runs.');
  });

  test.each(['csv', 'pdf'])('opens no share sheet for a cancelled %s', async (format) => {
    await storeRuns([{}]);
    const exporter = stores.historyStore.createReportExporter();

    const pendingExport = exporter.exportReport(ALL_RESULTS, format);
    exporter.cancelExport();
    await pendingExport;

    expect(services.files.sharedFiles).toEqual([]);
  });
});
