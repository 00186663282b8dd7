import fc from 'fast-check';
import { FakeWatch } from '../../dev/fakes/FakeWatch';
import { convertPlanToTalk } from '../../src/domain/run/convertPlanToTalk';
import { createQuickStart } from '../../src/domain/run/createQuickStart';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/Settings';
import { arbitraryUserData } from '../support/arbitraryUserData';
import { createBackupText, restoreBackupText } from '../support/backupActions';
import { buildBackupText } from '../support/buildBackupText';
import { buildRun, buildRunPlan, buildSection, buildSpeaker, buildTalk } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { createTestStores } from '../support/createTestStores';
import { loadUserData } from '../support/loadUserData';

const OLD_TALK = buildTalk({ id: 'old-talk', title: 'Confidential merger' });
const OLD_DATA = { talks: [OLD_TALK], runs: [buildRun({ id: 'old-run', talk: OLD_TALK })] };

const PRO_TALK = buildTalk({
  id: 'pro-talk',
  title: 'Team pitch',
  speakers: [buildSpeaker({ id: 'host', name: 'Host' })],
  zones: [
    { remainingPct: 100, colour: '#102030', hapticPattern: 'none' },
    { remainingSec: 120, colour: '#405060', hapticPattern: 'long' },
  ],
  sections: ['a', 'b', 'c', 'd', 'e', 'f'].map((id) =>
    buildSection({ id, speakerId: 'host', slideFrom: 1, slideTo: 2, cue: 'Smile' }),
  ),
});
const NEW_DATA = { talks: [PRO_TALK], runs: [buildRun({ id: 'new-run', talk: PRO_TALK })] };

async function launchPhone(seed = {}) {
  const services = await createTestServices(seed);
  const watch = new FakeWatch(services);
  const stores = await createTestStores(services);
  await jest.advanceTimersByTimeAsync(0);
  return { services, stores, watch };
}

async function loadIds({ services }) {
  const { talks, runs } = await loadUserData(services);
  return [...talks, ...runs].map(({ id }) => id);
}

async function startQuickRun({ stores }, durationMs) {
  stores.runStore.prepareRun(createQuickStart('Quick start', 300));
  stores.runStore.startRun();
  await jest.advanceTimersByTimeAsync(durationMs);
}

function allowWrites({ services }) {
  services.sqlDriver.shouldFail = () => false;
}

// sql.js initialises once, and needs real timers for that.
beforeAll(() => createTestServices());

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T10:00:00Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('a backup restored on another phone', () => {
  async function transferData(oldPhone) {
    const newPhone = await launchPhone(OLD_DATA);
    await restoreBackupText(newPhone, await createBackupText(oldPhone));
    return newPhone;
  }

  test('reproduces arbitrary talks and runs', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryUserData, async (userData) => {
        const oldPhone = await launchPhone(userData);

        const newPhone = await transferData(oldPhone);

        expect(await loadUserData(newPhone.services)).toEqual(
          await loadUserData(oldPhone.services),
        );
      }),
      { seed: 1, numRuns: 25 },
    );
  }, 60_000);

  test('has every run when several pages of runs share one start time', async () => {
    const runs = Array.from({ length: 120 }, (_, index) => buildRun({ id: `run-${index}` }));

    const newPhone = await transferData(await launchPhone({ runs }));

    expect(await newPhone.stores.dataStore.countRuns()).toBe(120);
  });

  test('has more talks than any quota allows', async () => {
    const talks = Array.from({ length: 70 }, (_, index) =>
      buildTalk({ id: `talk-${index}`, isArchived: index >= 10 }),
    );

    const { stores } = await transferData(await launchPhone({ tier: 'pro', talks }));

    expect(stores.talkStore.activeTalks).toHaveLength(10);
    expect(stores.talkStore.archivedTalks).toHaveLength(60);
  });

  test('has a talk saved from a partial rehearsal of over 24 hours', async () => {
    const oldPhone = await launchPhone();
    oldPhone.stores.talkStore.addTalk(convertPlanToTalk(buildRunPlan({ targetSec: 108_000 })));

    const { stores } = await transferData(oldPhone);

    expect(stores.talkStore.talks).toMatchObject([{ targetSec: 86_400 }]);
  });

  test('has the run of a deleted talk under its frozen title', async () => {
    const oldPhone = await launchPhone(NEW_DATA);
    oldPhone.stores.talkStore.deleteTalk('pro-talk');

    const newPhone = await transferData(oldPhone);

    expect(await loadUserData(newPhone.services)).toMatchObject({
      talks: [],
      runs: [{ talkId: null, title: 'Team pitch' }],
    });
  });

  test('has an unfinished run as abandoned at the time of the backup', async () => {
    const oldPhone = await launchPhone();
    await startQuickRun(oldPhone, 42_000);

    const newPhone = await transferData(oldPhone);

    expect((await loadUserData(newPhone.services)).runs).toMatchObject([
      { state: 'abandoned', durationSec: 42 },
    ]);
  });

  test('has a run whose write was waiting for a retry', async () => {
    const oldPhone = await launchPhone();
    oldPhone.services.sqlDriver.shouldFail = () => true;
    await startQuickRun(oldPhone, 1000);
    oldPhone.stores.runStore.session.executeCommand({ action: 'end' });
    await oldPhone.stores.writeQueue.flushWrites();
    allowWrites(oldPhone);

    const newPhone = await transferData(oldPhone);

    expect((await loadUserData(newPhone.services)).runs).toMatchObject([{ state: 'ended' }]);
  });

  test('has a talk of six sections that cannot be duplicated without Pro', async () => {
    const { stores } = await transferData(await launchPhone({ tier: 'pro', ...NEW_DATA }));

    expect(stores.talkStore.addTalk(stores.talkStore.findTalk('pro-talk'))).toBeNull();
  });

  test('keeps Pro fields through an edit and a second backup without Pro', async () => {
    const freePhone = await transferData(await launchPhone({ tier: 'pro', ...NEW_DATA }));
    freePhone.stores.talkStore.updateTalk('pro-talk', { title: 'Edited' });

    const { stores } = await transferData(freePhone);

    expect(freePhone.stores.entitlementStore.tier).toBe('free');
    expect(stores.talkStore.talks).toEqual([
      { ...PRO_TALK, title: 'Edited', updatedAt: '2027-01-08T10:00:00.000Z' },
    ]);
  });
});

describe('createBackup', () => {
  test('leaves an unfinished run running', async () => {
    const phone = await launchPhone();
    await startQuickRun(phone, 42_000);

    await createBackupText(phone);

    expect(phone.stores.runStore.session.state).toBe('running');
  });

  test('includes the changes that cannot be stored', async () => {
    const phone = await launchPhone(OLD_DATA);
    phone.services.sqlDriver.shouldFail = ({ sql }) => !sql.startsWith('select');
    phone.stores.talkStore.updateTalk('old-talk', { title: 'Pending title' });
    phone.stores.runStore.discardRun('old-run');
    await startQuickRun(phone, 1000);

    expect(JSON.parse(await createBackupText(phone))).toMatchObject({
      talks: [{ title: 'Pending title' }],
      runs: [{ plan: { title: 'Quick start' } }],
    });
  });
});

describe('restoreBackup', () => {
  const STATEMENT_INDEXES = [0, 1, 2, 3, 4, 5, 6];

  async function restoreNewData(phone) {
    await restoreBackupText(phone, await buildBackupText(NEW_DATA));
  }

  test('executes no statement beyond STATEMENT_INDEXES', async () => {
    const phone = await launchPhone(OLD_DATA);
    phone.services.sqlDriver.shouldFail = jest.fn(() => false);

    await restoreNewData(phone);

    expect(phone.services.sqlDriver.shouldFail).toHaveBeenCalledTimes(STATEMENT_INDEXES.length);
  });

  test.each(STATEMENT_INDEXES)(
    'leaves the old data whole if statement %i fails',
    async (failingIndex) => {
      const phone = await launchPhone(OLD_DATA);
      const expectedData = await loadUserData(phone.services);
      let statementIndex = 0;
      phone.services.sqlDriver.shouldFail = () => statementIndex++ === failingIndex;

      await expect(restoreNewData(phone)).rejects.toThrow('Injected failure');

      expect(await loadUserData(phone.services)).toEqual(expectedData);
      expect(phone.stores.talkStore.talks).toEqual([OLD_TALK]);
    },
  );

  test('is refused if a run has started since the file was picked', async () => {
    const phone = await launchPhone(OLD_DATA);
    phone.services.files.setFileToPick(await buildBackupText(NEW_DATA));
    const backup = await phone.stores.dataStore.pickBackup();
    await startQuickRun(phone, 1000);

    await expect(phone.stores.dataStore.restoreBackup(backup)).rejects.toThrow(
      'a run is unfinished',
    );
  });

  test('closes a just-ended run, whose Undo would store it again', async () => {
    const phone = await launchPhone();
    await startQuickRun(phone, 5000);
    phone.stores.runStore.session.executeCommand({ action: 'end' });

    await restoreNewData(phone);

    expect(phone.stores.runStore.session).toBeNull();
    expect(await loadIds(phone)).toEqual(['pro-talk', 'new-run']);
  });

  test('is not overwritten by the retry of an earlier write', async () => {
    const phone = await launchPhone(OLD_DATA);
    phone.services.sqlDriver.shouldFail = () => true;
    phone.stores.talkStore.updateTalk('old-talk', { title: 'Pending title' });
    await phone.stores.writeQueue.flushWrites();
    allowWrites(phone);

    await restoreNewData(phone);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await loadIds(phone)).toEqual(['pro-talk', 'new-run']);
  });

  test('keeps the settings', async () => {
    const phone = await launchPhone({ settings: { language: 'de' } });

    await restoreNewData(phone);
    await phone.stores.settingsStore.load();

    expect(phone.stores.settingsStore.settings.language).toBe('de');
  });

  test("replaces the selected watch's talks", async () => {
    const phone = await launchPhone({ ...OLD_DATA, settings: { selectedWatchId: 'fake-watch' } });

    await restoreNewData(phone);
    await jest.advanceTimersByTimeAsync(2000);

    expect(phone.watch.getTalkTitles()).toEqual(['Team pitch']);
  });
});

describe('deleteAllData', () => {
  function hasTextInDatabaseFile({ services }, text) {
    return Buffer.from(services.sqlDriver.exportBytes()).includes(text);
  }

  test('leaves no deleted text in the database file', async () => {
    const runs = Array.from({ length: 50 }, (_, index) =>
      buildRun({ id: `run-${index}`, talk: OLD_TALK }),
    );
    const phone = await launchPhone({ talks: [OLD_TALK], runs });
    expect(hasTextInDatabaseFile(phone, 'Confidential')).toBe(true);

    await phone.stores.dataStore.deleteAllData();

    expect(hasTextInDatabaseFile(phone, 'Confidential')).toBe(false);
  });

  test('deletes exported files', async () => {
    const phone = await launchPhone(OLD_DATA);
    await createBackupText(phone);

    await phone.stores.dataStore.deleteAllData();

    expect(phone.services.files.cachedFiles).toEqual([]);
  });

  test('resets the settings', async () => {
    const { stores } = await launchPhone({ settings: { countersEnabled: true, language: 'fr' } });

    await stores.dataStore.deleteAllData();

    expect(stores.settingsStore.settings).toEqual(DEFAULT_SETTINGS);
  });

  test('resets the counters', async () => {
    const { stores } = await launchPhone({ settings: { countersEnabled: true } });
    stores.counterStore.incrementCounter('talks_created');

    await stores.dataStore.deleteAllData();

    expect(stores.counterStore.counts.talks_created).toBe(0);
  });

  test('stops an unfinished run, which is not stored again', async () => {
    const phone = await launchPhone(OLD_DATA);
    await startQuickRun(phone, 5000);

    await phone.stores.dataStore.deleteAllData();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await loadIds(phone)).toEqual([]);
  });

  test('drops the writes that keep failing', async () => {
    const phone = await launchPhone(OLD_DATA);
    phone.services.sqlDriver.shouldFail = ({ sql }) => sql.startsWith('insert');
    phone.stores.talkStore.updateTalk('old-talk', { title: 'Pending title' });

    await phone.stores.dataStore.deleteAllData();
    allowWrites(phone);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await loadIds(phone)).toEqual([]);
  });

  test('keeps the current run if the deletion fails', async () => {
    const phone = await launchPhone();
    await startQuickRun(phone, 5000);
    phone.services.sqlDriver.shouldFail = () => true;

    await expect(phone.stores.dataStore.deleteAllData()).rejects.toThrow('Injected failure');

    expect(phone.stores.runStore.session.state).toBe('running');
  });

  test('wipes a watch that comes into range only after a relaunch', async () => {
    const phone = await launchPhone({ ...OLD_DATA, settings: { selectedWatchId: 'fake-watch' } });
    await startQuickRun(phone, 5000);
    phone.watch.setReachable(false);
    expect(phone.watch.getTalkTitles()).toEqual(['Confidential merger']);

    await phone.stores.dataStore.deleteAllData();
    phone.stores.dispose();
    await createTestStores(phone.services);
    phone.watch.setReachable(true);
    await jest.advanceTimersByTimeAsync(2000);

    expect(phone.watch.storage).toMatchObject({ talks: [], runs: [] });
    expect(await loadIds(phone)).toEqual([]);
  });
});
