import { screen } from '@testing-library/react-native';
import { FILE_FORMATS } from '../../src/domain/backup/fileFormats';
import { formatTalkFile } from '../../src/domain/backup/talkFile';
import { DEFAULT_ZONES } from '../../src/domain/talk/defaultZones';
import { buildBackupText } from '../support/buildBackupText';
import {
  buildEvent,
  buildRun,
  buildRunPlan,
  buildSection,
  buildSpeaker,
  buildTalk,
} from '../support/builders';
import { loadUserData } from '../support/loadUserData';
import { killApp, relaunchApp, renderApp } from '../support/renderApp';
import { startLightningTalk } from '../support/runActions';
import { deleteAllData, openSettings } from '../support/settingsActions';
import {
  enterText,
  navigateBack,
  pressButton,
  pressDialogButton,
  selectTalkMenuItem,
} from '../support/userActions';

const PITCH = buildTalk({
  id: 'pitch',
  title: 'Pitch: 質疑',
  protectedEndingSectionId: 'demo',
  autoAdvance: true,
  zones: [...DEFAULT_ZONES, { remainingSec: 30, colour: '#112233', hapticPattern: 'long' }],
  speakers: [buildSpeaker({ id: 'host', name: 'Host' })],
  sections: [
    buildSection({ id: 'demo', speakerId: 'host', slideFrom: 2, slideTo: 4, cue: 'Smile' }),
  ],
});
const KEYNOTE = buildTalk({ id: 'keynote', title: 'Keynote' });
const USER_DATA = {
  talks: [PITCH, KEYNOTE],
  runs: [
    buildRun({
      id: 'first',
      talk: PITCH,
      mode: 'practice',
      isPartial: true,
      events: [buildEvent('adjustTarget', 5000, { deltaSec: 60 }), buildEvent('end', 90_000)],
    }),
    buildRun({
      id: 'second',
      talk: KEYNOTE,
      actualSecs: [342],
      plan: buildRunPlan({ ...KEYNOTE, hasFinishTime: true }),
    }),
  ],
};
const EXPORTED_AT = '2027-01-05T18:30:00.000Z';

async function pickBackup(services, content) {
  services.files.setFileToPick(content);
  await pressButton(/^Restore a backup/);
}

async function restoreBackup(services, content) {
  await pickBackup(services, content);
  await pressDialogButton(services, 'Replace');
  await pressDialogButton(services, 'OK');
}

async function importTalk(services, content) {
  services.files.setFileToPick(content);
  await pressButton('Import a shared talk');
}

describe('backup and restore', () => {
  test('restores identical data after Delete all data', async () => {
    const services = await openSettings(USER_DATA);
    const expectedData = await loadUserData(services);
    await pressButton(/^Save a backup/);
    await deleteAllData(services);
    expect(await loadUserData(services)).toEqual({ talks: [], runs: [] });

    await restoreBackup(services, services.files.sharedFiles[0].text);
    await navigateBack();

    expect(await loadUserData(services)).toEqual(expectedData);
    expect(screen.getByText('Keynote')).toBeOnTheScreen();
    expect(screen.getByText('0:42 over')).toBeOnTheScreen();
  });

  test('keeps Pro fields without Pro, through an edit and a second backup', async () => {
    const services = await openSettings({ tier: 'free' });
    await restoreBackup(services, await buildBackupText({ talks: [PITCH] }));
    await navigateBack();
    await pressButton(/^Pitch/);
    await pressButton(/^demo/);
    await enterText('Section name', 'Live demo');
    await navigateBack();
    await pressButton('Settings');

    await pressButton(/^Save a backup/);

    expect(JSON.parse(services.files.sharedFiles[0].text)).toMatchObject({
      sections: [{ name: 'Live demo', speakerId: 'host', slideFrom: 2, slideTo: 4, cue: 'Smile' }],
      speakers: [{ id: 'host', name: 'Host' }],
    });
  });

  test('opens one file picker on a double tap', async () => {
    const services = await openSettings(USER_DATA);
    services.files.pickFile = jest.fn(() => new Promise(() => {}));

    await pressButton(/^Restore a backup/);
    await pressButton(/^Restore a backup/);

    expect(services.files.pickFile).toHaveBeenCalledTimes(1);
  });

  test('shares a file with the date in its name', async () => {
    const services = await openSettings(USER_DATA);

    await pressButton(/^Save a backup/);

    expect(services.files.sharedFiles).toMatchObject([
      { fileName: 'Speaker Timer backup 2027-01-08.json', mimeType: 'application/json' },
    ]);
  });

  test('asks before it shares a backup that omits results', async () => {
    const maxBytes = Buffer.byteLength(await buildBackupText(USER_DATA)) - 100;
    const replacedLimit = jest.replaceProperty(FILE_FORMATS.backup, 'maxBytes', maxBytes);
    const services = await openSettings(USER_DATA);

    await pressButton(/^Save a backup/);
    replacedLimit.restore();

    expect(services.dialogs.openDialog.message).toContain('leaves out your oldest result');
    expect(services.files.sharedFiles).toEqual([]);
  });

  test('says what will be replaced and by what', async () => {
    const services = await openSettings({ talks: [KEYNOTE] });

    await pickBackup(services, await buildBackupText(USER_DATA));

    expect(services.dialogs.openDialog.message).toContain(
      'On this device now: 1 talk and 0 results.\nIn the backup of Jan 5, 2027, 18:30: 2 talks and 2 results.',
    );
  });

  test('changes nothing on Cancel', async () => {
    const services = await openSettings(USER_DATA);
    const expectedData = await loadUserData(services);
    await pickBackup(services, await buildBackupText());

    await pressDialogButton(services, 'Cancel');

    expect(await loadUserData(services)).toEqual(expectedData);
  });

  test('shows progress and disables deletion while it reads a file', async () => {
    const services = await openSettings(USER_DATA);
    services.files.fileToPick = { sizeBytes: 1000, readBytes: () => new Promise(() => {}) };

    await pressButton(/^Restore a backup/);

    expect(screen.getByRole('progressbar', { name: 'Checking the file' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete all data' })).toBeDisabled();
  });

  test.each([
    ['isn’t a UTF-8 text file', new Uint8Array([0x89, 0x50, 0x4e, 0x47])],
    ['its end is missing', '{"schemaVersion":1,"talks":[{'],
    ['isn’t a backup or a talk', '# Outline'],
    ['Add it with “Import a shared talk”', formatTalkFile(PITCH, EXPORTED_AT)],
    ['newer version', `{"schemaVersion":2,"exportedAt":"${EXPORTED_AT}","talks":[]}`],
    [
      'missing or not allowed (sections)',
      `{"schemaVersion":1,"exportedAt":"${EXPORTED_AT}","talks":[]}`,
    ],
  ])('refuses a file with the cause "%s"', async (expectedCause, content) => {
    const services = await openSettings(USER_DATA);

    await pickBackup(services, content);

    expect(services.dialogs.openDialog).toMatchObject({
      title: 'Couldn’t restore. Your data is unchanged.',
      message: expect.stringContaining(expectedCause),
    });
  });

  test('refuses a file over 100 MB without reading it', async () => {
    const services = await openSettings(USER_DATA);
    services.files.fileToPick = { sizeBytes: 104_857_601, readBytes: jest.fn() };

    await pressButton(/^Restore a backup/);

    expect(services.dialogs.openDialog.message).toContain('over 100 MB');
    expect(services.files.fileToPick.readBytes).not.toHaveBeenCalled();
  });

  test('asks to end an unfinished run before a restore', async () => {
    const services = await renderApp();
    await startLightningTalk();
    await navigateBack();
    await pressButton('Settings');

    await pickBackup(services, await buildBackupText(USER_DATA));

    expect(services.dialogs.openDialog.message).toBe(
      'A timer is still running or paused. End it first.',
    );
  });
});

describe('Delete all data', () => {
  test('says that Pro is kept', async () => {
    const services = await openSettings({ tier: 'pro' });

    await pressButton('Delete all data');

    expect(services.dialogs.openDialog.message).toContain('A Pro purchase is kept');
  });

  test('keeps Pro', async () => {
    const services = await openSettings({ tier: 'pro', ...USER_DATA });

    await deleteAllData(services);
    await relaunchApp(services);

    expect(screen.getByText('0 of 50 talks')).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    const services = await openSettings(USER_DATA);
    services.sqlDriver.shouldFail = ({ sql }) => sql.startsWith('delete');

    await pressButton('Delete all data');
    await pressDialogButton(services, 'Delete all');

    expect(services.dialogs.openDialog.title).toBe('Couldn’t delete everything');
  });
});

describe('a shared talk', () => {
  async function sharePitch() {
    const services = await renderApp({ tier: 'pro', talks: [PITCH] });
    await selectTalkMenuItem(services, 'Pitch: 質疑', 'Share');
    await killApp();
    return services.files.sharedFiles[0];
  }

  test('is named after its title', async () => {
    expect((await sharePitch()).fileName).toBe('Pitch 質疑.json');
  });

  test('is imported without Pro under new ids, with its speakers, slides and cues', async () => {
    const { text } = await sharePitch();
    const services = await renderApp({ talks: [KEYNOTE] });

    await importTalk(services, text);

    const [importedTalk, otherTalk] = (await loadUserData(services)).talks;
    const sectionId = '00000000-0000-4000-8000-000000000001';
    const speakerId = '00000000-0000-4000-8000-000000000002';
    expect(importedTalk).toMatchObject({
      id: '00000000-0000-4000-8000-000000000003',
      title: 'Pitch: 質疑',
      protectedEndingSectionId: sectionId,
      speakers: [{ id: speakerId, name: 'Host' }],
      sections: [{ id: sectionId, speakerId, slideFrom: 2, slideTo: 4, cue: 'Smile' }],
    });
    expect(otherTalk).toEqual(KEYNOTE);
  });

  test('is not imported beyond the talk quota', async () => {
    const services = await renderApp(USER_DATA);

    await importTalk(services, formatTalkFile(PITCH, EXPORTED_AT));

    expect(screen.getByRole('button', { name: /^Buy Pro/ })).toBeOnTheScreen();
    expect((await loadUserData(services)).talks).toHaveLength(2);
  });

  test('is not imported with more sections than the tier allows', async () => {
    const sections = ['a', 'b', 'c', 'd', 'e', 'f'].map((id) => buildSection({ id }));
    const services = await renderApp();

    await importTalk(services, formatTalkFile(buildTalk({ sections }), EXPORTED_AT));

    expect(services.dialogs.openDialog.message).toBe(
      '“Test talk” has 6 sections. Without Pro, a talk can have 5. No talk was created.',
    );
    expect((await loadUserData(services)).talks).toEqual([]);
  });

  test('is not imported from a backup file', async () => {
    const services = await renderApp();

    await importTalk(services, await buildBackupText(USER_DATA));

    expect(services.dialogs.openDialog.message).toContain('a whole backup, not a shared talk');
  });
});
