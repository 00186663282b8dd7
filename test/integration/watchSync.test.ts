import { FakeWatch } from '../../dev/fakes/FakeWatch';
import { getRunResult } from '../../src/domain/results/getRunResult';
import { createRunSetup } from '../../src/domain/run/RunSetup';
import { selectSections } from '../../src/domain/run/selectSections';
import { createStores } from '../../src/stores/createStores';
import { createBackupText, restoreBackupText } from '../support/backupActions';
import { buildSection, buildTalk } from '../support/builders';
import { createTestServices } from '../support/createTestServices';

const TALK = buildTalk({
  title: 'Pitch',
  sections: [
    buildSection({ id: 'a', cue: 'Smile' }),
    buildSection({ id: 'b' }),
    buildSection({ id: 'c' }),
  ],
});

let services, stores, watch;

function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function launchPhoneApp() {
  stores = await createStores(services);
  await advanceTime();
}

async function setUpDevices(seed = {}) {
  const settings = { selectedWatchId: 'fake-watch' };
  services = await createTestServices({ talks: [TALK], settings, ...seed });
  jest.useFakeTimers({ now: Date.parse('2027-01-08T10:00:00Z') });
  watch = new FakeWatch(services);
  await launchPhoneApp();
}

function preparePhoneRun(setupFields = {}) {
  stores.runStore.prepareRun(createRunSetup({ talk: TALK, talkId: TALK.id, ...setupFields }));
}

async function startPhoneRun() {
  preparePhoneRun();
  stores.runStore.startRun();
  await advanceTime();
  return stores.runStore.session.run.id;
}

async function startWatchRun() {
  watch.core.startTalk(TALK.id);
  await advanceTime();
  return watch.core.getCurrentRun().runId;
}

async function runPhoneCommand(action, delayMs = 0) {
  await advanceTime(delayMs);
  stores.runStore.session.executeCommand({ action });
  await advanceTime();
}

async function runWatchCommand(action, delayMs = 0) {
  await advanceTime(delayMs);
  watch.core.runCommand(action);
  await advanceTime();
}

async function setReachable(isReachable) {
  watch.setReachable(isReachable);
  await advanceTime();
}

async function selectWatch(selectedWatchId) {
  stores.settingsStore.updateSettings({ selectedWatchId });
  await advanceTime();
}

/** Returns a function that joins the messages sent from now on, delivered or not. */
function spyOnSentText() {
  const sendMessage = jest.spyOn(services.watchTransport, 'sendMessage');
  return () => sendMessage.mock.calls.map(([, message]) => message).join('\n');
}

function getReceivedSnapshots() {
  return watch.receivedMessages.filter((text) => text.includes('"snapshot"'));
}

async function loadRun(runId) {
  return (await stores.savedRunStore.loadRun(runId))?.run ?? null;
}

async function loadResult(runId) {
  const { state, sections } = getRunResult(await loadRun(runId));
  return { state, actualSecs: sections.map((section) => section.actualSec) };
}

afterEach(() => {
  stores.dispose();
  jest.useRealTimers();
});

describe('talks', () => {
  test('an edit reaches the watch once typing stops', async () => {
    await setUpDevices();
    watch.receivedMessages.length = 0;

    stores.talkStore.updateTalk(TALK.id, { title: 'K' });
    await advanceTime(500);
    stores.talkStore.updateTalk(TALK.id, { title: 'Keynote' });
    await advanceTime(1000);

    expect(watch.getTalkTitles()).toEqual(['Keynote']);
    expect(getReceivedSnapshots()).toHaveLength(1);
  });

  test('50 talks are each sent once', async () => {
    const talks = Array.from({ length: 50 }, (_, index) => buildTalk({ id: `talk-${index}` }));

    await setUpDevices({ tier: 'pro', talks });

    expect(watch.getTalkTitles()).toHaveLength(50);
    expect(getReceivedSnapshots()).toHaveLength(50);
  });

  test('an archived talk leaves the watch', async () => {
    await setUpDevices();

    stores.talkStore.setArchived(TALK.id, true);
    await advanceTime(1000);

    expect(watch.getTalkTitles()).toEqual([]);
  });

  test('Delete all data queues no talk for an unreachable watch', async () => {
    await setUpDevices();
    await setReachable(false);
    const getSentText = spyOnSentText();

    await Promise.all([stores.dataStore.deleteAllData(), advanceTime(2000)]);

    expect(getSentText()).not.toContain('Pitch');
  });

  test('the free tier sends no cue', async () => {
    await setUpDevices();

    expect(watch.storage.talks[0].sections[0].cue).toBeNull();
  });

  test('buying Pro sends cues', async () => {
    await setUpDevices();

    await stores.entitlementStore.buyPro();
    await advanceTime();

    expect(watch.storage.talks[0].sections[0].cue).toBe('Smile');
  });

  test('buying Pro enables the advanced controls', async () => {
    await setUpDevices();

    await stores.entitlementStore.buyPro();
    await advanceTime();

    expect(watch.storage.phoneState.hasAdvancedControls).toBe(true);
  });

  test('the language setting reaches the watch', async () => {
    await setUpDevices();

    stores.settingsStore.updateSettings({ language: 'ja' });
    await advanceTime();

    expect(watch.storage.phoneState.language).toBe('ja');
  });

  test('a reinstalled watch app gets the talks again', async () => {
    await setUpDevices();

    watch.reinstallApp();
    await advanceTime();

    expect(watch.getTalkTitles()).toEqual(['Pitch']);
  });

  test('a reinstalled phone app overrides a higher revision on the watch', async () => {
    await setUpDevices();
    watch.storage.phoneState.revision += 3_600_000;

    stores.talkStore.deleteTalk(TALK.id);
    await advanceTime(1000);

    expect(watch.getTalkTitles()).toEqual([]);
  });

  test('selecting another watch moves the talks and the run to it', async () => {
    await setUpDevices();
    const secondWatch = new FakeWatch(services, { id: 'second-watch' });
    await startPhoneRun();

    await selectWatch('second-watch');

    expect(watch.storage).toMatchObject({ talks: [], runs: [] });
    expect(secondWatch.getTalkTitles()).toEqual(['Pitch']);
    expect(secondWatch.getDisplayedProgress().state).toBe('running');
  });

  test('a deselected watch gets no message after it has confirmed', async () => {
    await setUpDevices();
    await selectWatch(null);
    watch.receivedMessages.length = 0;

    await startPhoneRun();
    await runPhoneCommand('next', 5000);

    expect(watch.receivedMessages).toEqual([]);
  });
});

describe('a link change that the system does not report', () => {
  test('is detected from a received message', async () => {
    await setUpDevices();
    await setReachable(false);
    watch.device = { ...watch.device, isReachable: true };

    watch.core.connect();
    await advanceTime();

    expect(stores.watchStore.linkState).toBe('connected');
  });

  test('is detected from an unanswered message', async () => {
    await setUpDevices();
    watch.device = { ...watch.device, isReachable: false };

    await startPhoneRun();
    await advanceTime(2000);

    expect(stores.watchStore.linkState).toBe('unreachable');
  });
});

describe('a run started on the phone', () => {
  test('a lost control is resent', async () => {
    await setUpDevices();
    await startPhoneRun();
    await advanceTime(5000);
    jest.spyOn(watch, 'receiveMessage').mockImplementationOnce(() => {});

    await runPhoneCommand('next');
    await advanceTime(2000);

    expect(watch.getDisplayedProgress().sectionIndex).toBe(1);
  });

  test('retries stop when the watch does not answer', async () => {
    await setUpDevices();
    const receiveMessage = jest.spyOn(watch, 'receiveMessage').mockImplementation(() => {});

    stores.settingsStore.updateSettings({ language: 'de' });
    await advanceTime(3_600_000);

    expect(receiveMessage).toHaveBeenCalledTimes(6);
  });

  test('undo on the watch reverts an end on the phone', async () => {
    await setUpDevices();
    await startPhoneRun();
    await runPhoneCommand('end', 20_000);

    await runWatchCommand('undo', 5000);

    expect(stores.runStore.session.progress).toMatchObject({ state: 'running', elapsedMs: 25_000 });
  });

  test('a run that replaces another ends it on the watch', async () => {
    await setUpDevices();
    await startPhoneRun();
    await advanceTime(20_000);

    const runId = await startPhoneRun();

    expect(watch.storage.runs.map((run) => run.runId)).toEqual([runId]);
  });

  test('the end of a replaced run is queued for an unreachable watch', async () => {
    await setUpDevices();
    await startPhoneRun();
    await setReachable(false);
    const getSentText = spyOnSentText();

    preparePhoneRun();
    await advanceTime();

    expect(getSentText()).toContain('"action":"end"');
  });

  test('the phone resumes a run that it ended while the speaker continued on the watch', async () => {
    await setUpDevices({ tier: 'pro' });
    await startPhoneRun();
    await setReachable(false);
    await runPhoneCommand('end', 10_000);
    await runWatchCommand('next', 50_000);
    await runWatchCommand('next', 60_000);
    await advanceTime(15_000);

    await setReachable(true);

    expect(stores.runStore.session.progress).toMatchObject({ sectionIndex: 2, elapsedMs: 135_000 });
  });

  test('an end from the watch replaces the abandoned label', async () => {
    await setUpDevices();
    const runId = await startPhoneRun();
    await setReachable(false);
    stores.dispose();
    await runWatchCommand('end', 40_000);
    await advanceTime(7 * 3_600_000);
    await launchPhoneApp();

    await setReachable(true);

    expect(await loadResult(runId)).toEqual({ state: 'ended', actualSecs: [40, 0, 0] });
  });

  test('it stays abandoned although the watch still times it', async () => {
    await setUpDevices();
    const runId = await startPhoneRun();
    stores.dispose();
    await advanceTime(7 * 3_600_000);

    await launchPhoneApp();

    expect((await loadResult(runId)).state).toBe('abandoned');
  });

  test('a launch in the background does not restart the abandonment timeout', async () => {
    await setUpDevices();
    const runId = await startPhoneRun();
    stores.dispose();
    services.lifecycle.setInForeground(false);
    await advanceTime(5 * 3_600_000);

    await launchPhoneApp();
    await advanceTime(5 * 3_600_000);
    services.lifecycle.setInForeground(true);
    await advanceTime();

    expect((await loadResult(runId)).state).toBe('abandoned');
  });

  test('a backup from before its end does not restart it', async () => {
    await setUpDevices();
    await startPhoneRun();
    const backupText = await createBackupText({ services, stores });
    await runPhoneCommand('end', 60_000);

    await restoreBackupText({ services, stores }, backupText);
    await advanceTime(5000);

    expect(stores.runStore.session).toBeNull();
  });

  test('a mark that arrived while the app was not running is merged at launch', async () => {
    await setUpDevices();
    await startPhoneRun();
    stores.dispose();
    await runWatchCommand('next', 40_000);
    await setReachable(false);

    await launchPhoneApp();

    expect(stores.runStore.session.progress.marks[0].endedAtMs).toBe(40_000);
  });

  test('a mark is not acknowledged until it is in the database', async () => {
    await setUpDevices();
    await startPhoneRun();
    services.sqlDriver.shouldFail = ({ sql }) => sql.startsWith('insert into "runs"');

    await runWatchCommand('next', 5000);

    expect(watch.storage.runs[0].unacknowledgedEventIds).toHaveLength(1);
    expect(await services.watchTransport.readInbox()).toHaveLength(1);
  });

  test('it continues on the watch if the phone app is killed before it could store it', async () => {
    await setUpDevices();
    services.sqlDriver.shouldFail = ({ sql }) => sql.startsWith('insert');
    await startPhoneRun();
    stores.dispose();
    await launchPhoneApp();

    await runWatchCommand('next', 5000);

    expect(watch.getDisplayedProgress()).toMatchObject({ state: 'running', sectionIndex: 1 });
  });

  test('a late mark does not recreate a discarded run', async () => {
    await setUpDevices();
    const runId = await startPhoneRun();
    await setReachable(false);
    await runWatchCommand('next', 5000);
    stores.runStore.discardRun(runId);

    await setReachable(true);

    expect(await loadRun(runId)).toBeNull();
    expect(watch.storage.runs).toEqual([]);
  });
});

describe('a run started on the watch', () => {
  test('an idle phone joins it at its present time, with its cues', async () => {
    await setUpDevices({ tier: 'pro' });
    await setReachable(false);
    await startWatchRun();
    await advanceTime(25_000);

    await setReachable(true);

    expect(stores.runStore.session.progress.elapsedMs).toBe(25_000);
    expect(stores.runStore.session.plan.sections[0].cue).toBe('Smile');
  });

  test('it takes the mode of the same talk that is ready on the phone', async () => {
    await setUpDevices();
    preparePhoneRun({ mode: 'practice' });

    await startWatchRun();

    expect(stores.runStore.session.run).toMatchObject({ mode: 'practice', source: 'watch' });
  });

  test('it takes the finish time that is ready on the phone', async () => {
    await setUpDevices();
    preparePhoneRun({ finishTime: { wallMs: Date.now() + 100_000, shouldFit: false } });
    await setReachable(false);
    await startWatchRun();
    await advanceTime(10_000);

    await setReachable(true);

    expect(watch.getDisplayedProgress()).toMatchObject({ elapsedMs: 10_000, remainingMs: 90_000 });
  });

  test('it takes the sections that are ready on the phone', async () => {
    await setUpDevices();
    preparePhoneRun(selectSections(TALK, ['c']));

    await startWatchRun();

    expect(watch.getDisplayedProgress().sections).toMatchObject([{ id: 'c' }]);
  });

  test('it does not replace a run that became ready after its start', async () => {
    await setUpDevices();
    await setReachable(false);
    await startWatchRun();
    await advanceTime(3_600_000);
    preparePhoneRun();

    await setReachable(true);

    expect(stores.runStore.currentRun.state).toBe('ready');
  });

  test('it is saved after its talk was deleted', async () => {
    await setUpDevices();
    await setReachable(false);
    stores.talkStore.deleteTalk(TALK.id);
    const runId = await startWatchRun();
    await runWatchCommand('end', 30_000);

    await setReachable(true);

    expect(await loadRun(runId)).toMatchObject({
      source: 'watch',
      talkId: null,
      plan: { title: 'Pitch' },
    });
  });

  test('it is saved without disturbing another run on the phone', async () => {
    await setUpDevices();
    await setReachable(false);
    const watchRunId = await startWatchRun();
    const phoneRunId = await startPhoneRun();
    await setReachable(true);

    await runWatchCommand('end', 30_000);

    expect(await loadResult(watchRunId)).toEqual({ state: 'ended', actualSecs: [30, 0, 0] });
    expect(stores.runStore.session.run).toMatchObject({ id: phoneRunId, events: [] });
  });

  test.each([
    [9000, 'phone'],
    [10_000, 'watch'],
  ])(
    '%i ms after End of another run, the phone shows the run of the %s',
    async (delayMs, source) => {
      await setUpDevices();
      await setReachable(false);
      await startWatchRun();
      await startPhoneRun();
      await runPhoneCommand('end', 30_000);

      await setReachable(true);
      await advanceTime(delayMs);

      expect(stores.runStore.session.run.source).toBe(source);
    },
  );

  test('it is saved after the watch was deselected', async () => {
    await setUpDevices();
    await setReachable(false);
    const runId = await startWatchRun();
    await runWatchCommand('end', 30_000);
    await selectWatch(null);

    await setReachable(true);

    expect(await loadResult(runId)).toEqual({ state: 'ended', actualSecs: [30, 0, 0] });
  });

  test('a resent snapshot does not recreate it after a discard', async () => {
    await setUpDevices();
    const receiveMessage = jest.spyOn(services.watchTransport, 'receiveMessage');
    const runId = await startWatchRun();
    const [watchId, snapshot] = receiveMessage.mock.calls[0];
    stores.runStore.discardRun(runId);

    services.watchTransport.receiveMessage(watchId, snapshot);
    await advanceTime();

    expect(await loadRun(runId)).toBeNull();
  });

  test('a resent snapshot does not recreate it after a restore', async () => {
    await setUpDevices();
    const receiveMessage = jest.spyOn(services.watchTransport, 'receiveMessage');
    const runId = await startWatchRun();
    const [watchId, snapshot] = receiveMessage.mock.calls[0];
    await runWatchCommand('end', 30_000);
    await Promise.all([stores.dataStore.restoreBackup({ talks: [], runs: [] }), advanceTime(1000)]);

    services.watchTransport.receiveMessage(watchId, snapshot);
    await advanceTime();

    expect(await loadRun(runId)).toBeNull();
  });

  test('it is refused if it started before a wipe', async () => {
    await setUpDevices();
    await setReachable(false);
    const runId = await startWatchRun();
    await Promise.all([stores.dataStore.deleteAllData(), advanceTime(1000)]);

    await setReachable(true);

    expect(await loadRun(runId)).toBeNull();
    expect(watch.storage.runs).toEqual([]);
  });
});
