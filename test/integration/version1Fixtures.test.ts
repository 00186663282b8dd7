import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createStores } from '../../src/stores/createStores';
import { restoreBackupText } from '../support/backupActions';
import { createTestServices } from '../support/createTestServices';
import { loadStoredRuns } from '../support/loadStoredRuns';

/** One minute after the fixtures were written. */
const LAUNCH_TIME = new Date('2027-01-08T22:02:15Z');

const EXPECTED_PITCH = {
  title: 'Übung, "Q&A" 質疑 🎤',
  targetSec: 600,
  protectedEndingSectionId: 'ask',
  autoAdvance: false,
  zones: [
    { remainingPct: 100, colour: '#102A43', hapticPattern: 'none' },
    { remainingSec: 300, colour: '#FFC233', hapticPattern: 'long' },
    { remainingPct: 10, colour: '#A4161A', hapticPattern: 'double' },
  ],
  speakers: [
    { id: 'host', name: 'Host', colour: '#3B4FD8' },
    { id: 'guest', name: 'Guest', colour: '#C2410C' },
  ],
  sections: [
    {
      id: 'opening',
      name: 'Opening',
      plannedSec: 120,
      fixed: true,
      speakerId: 'host',
      slideFrom: 1,
      slideTo: 2,
      cue: 'Smile.\nThen pause.',
    },
    { id: 'demo', plannedSec: 420, minSec: 200, priority: 5, speakerId: 'guest', slideTo: null },
    { id: 'ask', plannedSec: 60, fixed: false, speakerId: null, cue: null },
  ],
};

/** In the order of their start. */
const EXPECTED_RUNS = [
  {
    feature: 'Preflight, a pause, Undo, recovery and an adjusted target',
    row: {
      talkId: 'pitch',
      startedAt: '2027-01-08T09:00:00.000Z',
      state: 'ended',
      durationSec: 615,
      targetSec: 660,
      sectionDeltas: { opening: 70, ask: -5 },
      preflight: { visual: true, haptic: false, audio: null },
      recoveryPlans: [{ accepted: true, cuts: [{ sectionId: 'demo', fromSec: 420, toSec: 360 }] }],
    },
  },
  {
    feature: 'a finish time and a fixed-time zone',
    row: {
      durationSec: 220,
      targetSec: 480,
      plan: {
        hasFinishTime: true,
        sections: [{ plannedSec: 120 }, { plannedSec: 300, speaker: 'Guest' }, { plannedSec: 60 }],
        zones: [{ remainingSec: 480 }, { remainingSec: 300 }, { remainingSec: 48 }],
      },
    },
  },
  {
    feature: 'one rehearsed section',
    row: { mode: 'practice', isPartial: true, targetSec: 420, sectionDeltas: { demo: -20 } },
  },
  {
    feature: 'auto-advance',
    row: { talkId: 'slides', state: 'ended', durationSec: 43, plan: { autoAdvance: true } },
  },
  {
    feature: 'a start and a skip on the watch',
    row: {
      source: 'watch',
      durationSec: 175,
      events: [{ action: 'next' }, { action: 'skip' }, { action: 'next' }],
    },
  },
  {
    feature: 'no end and a deleted talk',
    row: { talkId: null, title: 'Deleted talk', state: 'abandoned', durationSec: 90 },
  },
];

let phone;

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures/version1', fileName));
}

async function launchPhone(databaseBytes = undefined) {
  const services = await createTestServices({ tier: 'pro' }, databaseBytes);
  jest.useFakeTimers({ now: LAUNCH_TIME });
  phone = { services, stores: await createStores(services) };
}

function openDatabaseFixture() {
  return launchPhone(readFixture('database.sqlite'));
}

async function restoreBackupFixture() {
  await launchPhone();
  await restoreBackupText(phone, readFixture('backup.json'));
}

afterEach(() => {
  phone.stores.dispose();
  jest.useRealTimers();
});

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the %s', (_name, openFixture) => {
  beforeEach(() => openFixture());

  test('has a talk with every Pro field', () => {
    expect(phone.stores.talkStore.activeTalks).toMatchObject([EXPECTED_PITCH]);
  });

  test('has an archived talk with auto-advance', () => {
    expect(phone.stores.talkStore.archivedTalks).toMatchObject([
      { title: 'Timed slides', autoAdvance: true, createdAt: '2027-01-01T09:00:00.000Z' },
    ]);
  });

  test.each(EXPECTED_RUNS.map((run, index) => ({ ...run, index })))(
    'has a run with $feature',
    async ({ index, row }) => {
      expect((await loadStoredRuns(phone.services))[index]).toMatchObject(row);
    },
  );
});

test('the database reopens its paused Quick start', async () => {
  await openDatabaseFixture();

  expect(phone.stores.runStore.session.progress).toMatchObject({
    state: 'paused',
    remainingMs: 225_000,
  });
});

test('the backup has the paused Quick start as abandoned', async () => {
  await restoreBackupFixture();

  expect((await loadStoredRuns(phone.services)).at(-1)).toMatchObject({
    title: 'Quick start',
    state: 'abandoned',
    durationSec: 75,
  });
});

test('the database has the device state', async () => {
  await openDatabaseFixture();

  const { counterStore, settingsStore, watchStore } = phone.stores;
  expect(settingsStore.settings).toMatchObject({
    language: 'de',
    appearance: 'dark',
    timerDisplay: 'sectionRemaining',
    isTimeOfDayShown: true,
    isVibrationEnabled: false,
    isLiveSoundEnabled: true,
    isPracticeSoundEnabled: false,
    selectedWatchId: 'fake-watch',
    countersEnabled: true,
  });
  expect(counterStore.counts).toMatchObject({ runs_started: 5, rehearsals_started: 1 });
  expect(watchStore.hapticPatterns.handoff).toBe('long');
});

test('the talk file has every Pro field', async () => {
  await launchPhone();
  phone.services.files.setFileToPick(readFixture('talk.json'));

  expect(await phone.stores.dataStore.pickTalk()).toMatchObject(EXPECTED_PITCH);
});
