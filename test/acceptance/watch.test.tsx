import { act, screen } from '@testing-library/react-native';
import { FakeWatch } from '../../dev/fakes/FakeWatch';
import { buildSection, buildTalk } from '../support/builders';
import { loadStoredRuns } from '../support/loadStoredRuns';
import { killApp, launchApp, relaunchApp, renderApp } from '../support/renderApp';
import { getTimerText, openPreflight, startTalk } from '../support/runActions';
import { deleteAllData } from '../support/settingsActions';
import {
  advanceTime,
  pressButton,
  pressDialogButton,
  pressElement,
  selectTalkMenuItem,
} from '../support/userActions';

const TALK = buildTalk({
  title: 'Pitch',
  sections: ['Intro', 'Demo', 'Market', 'Close'].map((id) => buildSection({ id, plannedSec: 60 })),
});

async function renderAppWithWatch({ device = {}, ...seed } = {}) {
  let watch;
  const services = await renderApp({
    talks: [TALK],
    settings: { selectedWatchId: 'fake-watch' },
    configure: (phoneServices) => (watch = new FakeWatch(phoneServices, device)),
    ...seed,
  });
  return { services, watch };
}

async function startMirroredRun(seed) {
  const devices = await renderAppWithWatch(seed);
  await startTalk(devices.services);
  return devices;
}

async function applyWatchChange(changeWatch) {
  await act(async () => changeWatch());
  await advanceTime(0);
}

function pressOnWatch(watch, action) {
  return applyWatchChange(() => watch.core.runCommand(action));
}

function setReachable(watch, isReachable) {
  return applyWatchChange(() => watch.setReachable(isReachable));
}

function receiveFromWatch({ watchTransport }, text) {
  return applyWatchChange(() => watchTransport.receiveMessage('fake-watch', text));
}

describe('selection', () => {
  test('sends nothing until a watch is selected', async () => {
    const { services, watch } = await renderAppWithWatch({ settings: {} });

    await applyWatchChange(() => watch.restartApp());
    await startTalk(services);

    expect(watch.receivedMessages).toEqual([]);
  });

  test('selecting a watch in Settings sends the talks', async () => {
    const { watch } = await renderAppWithWatch({ settings: {} });
    await pressButton('Settings');

    await pressElement('switch', /^Test Watch/);

    expect(watch.getTalkTitles()).toEqual(['Pitch']);
    expect(screen.getByRole('switch', { name: /Connected/ })).toBeChecked();
  });

  test('deselecting the watch removes its talks', async () => {
    const { watch } = await renderAppWithWatch();
    await pressButton('Settings');

    await pressElement('switch', /^Test Watch/);

    expect(watch.getTalkTitles()).toEqual([]);
  });

  test('Settings explains how to add a watch when none is paired', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(screen.getByText(/^Pair a watch with this phone/)).toBeVisible();
  });
});

describe('Preflight', () => {
  test('plays the haptic test on the watch', async () => {
    const { services, watch } = await renderAppWithWatch();
    await openPreflight(services);

    await pressButton('Test watch vibration');

    expect(watch.playedPatterns).toEqual(['double']);
  });

  test.each([
    [{ isReachable: false }, 'Bring the watch close and open Speaker Timer on it.'],
    [{ isReachable: false, isAppInstalled: false }, 'Install Speaker Timer on the watch.'],
  ])('advises on a watch with %j', async (device, expectedHint) => {
    const { services } = await renderAppWithWatch({ device });

    await openPreflight(services);

    expect(screen.getByText(expectedHint)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Test watch vibration' })).toBeDisabled();
  });

  test.each([
    [2, 'Update Speaker Timer on this phone.'],
    [0, 'Update Speaker Timer on the watch.'],
  ])('names the app to update for protocolVersion %i', async (protocolVersion, expectedHint) => {
    const { services } = await renderAppWithWatch();
    await openPreflight(services);

    await receiveFromWatch(services, JSON.stringify({ protocolVersion, type: 'status' }));

    expect(screen.getByText(expectedHint)).toBeVisible();
  });
});

describe('a mirrored run', () => {
  test('shows a mark that the watch made while disconnected', async () => {
    const { watch } = await startMirroredRun();
    await setReachable(watch, false);
    await advanceTime(40_000);
    await pressOnWatch(watch, 'next');
    await advanceTime(15_000);

    await setReachable(watch, true);

    expect(screen.getByRole('heading', { name: 'Demo' })).toBeVisible();
    expect(screen.getByText('0:20 to spare')).toBeVisible();
  });

  test('shows on the run screen that the link has dropped', async () => {
    const { watch } = await startMirroredRun();

    await setReachable(watch, false);

    expect(screen.getByLabelText('Watch: Not reachable')).toBeVisible();
  });

  test('a watch opened in section 3, after a 40 s pause, matches the phone', async () => {
    const { watch } = await startMirroredRun({ device: { isReachable: false } });
    await advanceTime(30_000);
    await pressButton('Next section');
    await advanceTime(10_000);
    await pressButton('Pause');
    await advanceTime(40_000);
    await pressButton('Resume');
    await advanceTime(10_000);
    await pressButton('Next section');
    await advanceTime(10_000);

    await setReachable(watch, true);

    expect(getTimerText()).toBe('3:00');
    expect(watch.getDisplayedProgress()).toMatchObject({ sectionIndex: 2, remainingMs: 180_000 });
  });

  test('Next on both devices advances once, at the earlier time', async () => {
    const { watch } = await startMirroredRun();
    await setReachable(watch, false);
    await advanceTime(40_000);
    await pressOnWatch(watch, 'next');
    await advanceTime(5000);
    await pressButton('Next section');

    await setReachable(watch, true);

    expect(screen.getByRole('heading', { name: 'Demo' })).toBeVisible();
    expect(screen.getByText('0:20 to spare')).toBeVisible();
    expect(watch.getDisplayedProgress().marks).toMatchObject([
      { endedAtMs: 40_000 },
      { endedAtMs: null },
    ]);
  });

  test('Pause on the watch pauses the phone', async () => {
    const { watch } = await startMirroredRun();
    await advanceTime(10_000);

    await pressOnWatch(watch, 'pause');
    await advanceTime(30_000);

    expect(getTimerText()).toBe('3:50');
  });

  test('End on the watch opens the result', async () => {
    const { watch } = await startMirroredRun();
    await advanceTime(10_000);

    await pressOnWatch(watch, 'end');

    expect(screen.getByText('0:10 of 1:00')).toBeVisible();
  });

  test('a late mark updates the saved result', async () => {
    const { watch } = await startMirroredRun();
    await setReachable(watch, false);
    await advanceTime(40_000);
    await pressOnWatch(watch, 'next');
    await advanceTime(25_000);
    await pressButton('End');
    await advanceTime(60_000);

    await setReachable(watch, true);

    expect(screen.getByText('0:40 of 1:00')).toBeVisible();
    expect(screen.getByText('0:25 of 1:00')).toBeVisible();
  });

  test('a malformed message does not block the next one', async () => {
    const { services, watch } = await startMirroredRun();
    await advanceTime(10_000);

    await receiveFromWatch(services, '{"protocolVersion":1,"type":"control","action":"end"');
    await pressOnWatch(watch, 'next');

    expect(screen.getByRole('heading', { name: 'Demo' })).toBeVisible();
  });

  test.each([
    ['free', '4:00'],
    ['pro', '5:00'],
  ])('+1 min on the watch on the %s tier leaves %s', async (tier, expectedTime) => {
    const { watch } = await startMirroredRun({ tier });

    await pressOnWatch(watch, 'addMinute');

    expect(getTimerText()).toBe(expectedTime);
  });
});

describe('without the phone', () => {
  test('a restarted watch app starts a synced talk', async () => {
    const { watch } = await renderAppWithWatch();
    await killApp();
    watch.setReachable(false);

    watch.restartApp();
    watch.core.startTalk(TALK.id);

    expect(watch.getDisplayedProgress()).toMatchObject({ state: 'running', remainingMs: 240_000 });
  });

  test('a run started on the watch reaches History later', async () => {
    const { services, watch } = await renderAppWithWatch();
    await killApp();
    watch.setReachable(false);
    watch.core.startTalk(TALK.id);
    await advanceTime(200_000);
    watch.core.runCommand('end');

    watch.setReachable(true);
    await launchApp(services);
    await pressButton('History');

    expect(screen.getByRole('button', { name: /Live · Watch/ })).toHaveTextContent(/Pitch3:20/);
  });

  test('Home leads to a run in progress on the watch', async () => {
    const { watch } = await renderAppWithWatch();
    await applyWatchChange(() => watch.core.startTalk(TALK.id));
    await advanceTime(30_000);

    await pressButton(/Back to timer/);

    expect(getTimerText()).toBe('3:30');
  });
});

describe('deletion', () => {
  test('deleting a talk reaches a watch that was out of range', async () => {
    const { services, watch } = await renderAppWithWatch();
    await setReachable(watch, false);
    await selectTalkMenuItem(services, 'Pitch', 'Delete');
    await pressDialogButton(services, 'Delete');
    await relaunchApp(services);

    await setReachable(watch, true);

    expect(watch.storage.talks).toEqual([]);
  });

  test('Delete all data reaches a watch that was out of range', async () => {
    const { services, watch } = await renderAppWithWatch();
    await setReachable(watch, false);
    watch.core.startTalk(TALK.id);
    await pressButton('Settings');
    await deleteAllData(services);
    await relaunchApp(services);

    await setReachable(watch, true);

    expect(watch.storage).toMatchObject({ talks: [], runs: [] });
    expect(await loadStoredRuns(services)).toEqual([]);
  });
});

describe('custom haptic patterns', () => {
  test('a pattern chosen with Pro plays on the watch', async () => {
    const { services, watch } = await renderAppWithWatch({ tier: 'pro' });
    await pressButton('Settings');
    await pressButton(/^End of a section/);
    await pressDialogButton(services, 'Long');
    await applyWatchChange(() => watch.core.startTalk(TALK.id));

    setInterval(() => watch.core.tick(), 1000);
    await advanceTime(60_000);

    expect(watch.playedPatterns).toEqual(['long']);
  });

  test('the free tier gets the upgrade prompt', async () => {
    await renderAppWithWatch();
    await pressButton('Settings');

    await pressButton(/^End of a section/);

    expect(screen.getByText('Advanced watch controls are part of Pro.')).toBeVisible();
  });
});
