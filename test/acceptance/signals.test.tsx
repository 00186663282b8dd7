import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildTalk } from '../support/builders';
import { loadStoredRuns } from '../support/loadStoredRuns';
import { renderApp } from '../support/renderApp';
import {
  getTimerText,
  openPreflight,
  openTimerOptions,
  pressStart,
  startLightningTalk,
  startTalk,
  waitForDoubleTapGuard,
} from '../support/runActions';
import { startQuickStart } from '../support/startQuickStart';
import { advanceTime, pressButton, suspendApp } from '../support/userActions';

describe('zones', () => {
  test.each([
    [224_000, 'In time', '#0B4D2C'],
    [225_000, 'Wrap up', '#FFC233'],
    [270_000, 'Finish now', '#A4161A'],
    [300_000, 'Over time', '#A4161A'],
  ])('at %d ms shows "%s" on %s', async (elapsedMs, expectedLabel, backgroundColor) => {
    await startQuickStart(5);

    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByTestId('run-screen')).toHaveStyle({ backgroundColor });
  });

  test('announces section and zone changes once, and no seconds', async () => {
    await renderApp();
    await startLightningTalk();
    AccessibilityInfo.announceForAccessibility.mockClear();

    await advanceTime(30_000);
    await pressButton('Next section');
    await advanceTime(200_000);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Section 2: Main point'],
      ['Wrap up'],
    ]);
  });
});

describe('vibration and sound', () => {
  test('signals time up exactly at 0:00', async () => {
    const { haptics } = await startQuickStart(5);
    await advanceTime(299_999);
    expect(haptics.playedPatterns).not.toContain('timeUp');

    await advanceTime(1);

    expect([getTimerText(), haptics.playedPatterns.at(-1)]).toEqual(['0:00', 'timeUp']);
  });

  test('gives time up its own pattern and repeats it each minute', async () => {
    const { haptics } = await startQuickStart(5);

    await advanceTime(420_000);

    expect(haptics.playedPatterns).toEqual(['short', 'double', 'timeUp', 'timeUp', 'timeUp']);
  });

  test('signals the end of a section’s planned time', async () => {
    const { haptics } = await renderApp();
    await startLightningTalk();

    await advanceTime(40_000);

    expect(haptics.playedPatterns).toEqual(['sectionEnd']);
  });

  test('does not replay signals missed in the background', async () => {
    const services = await startQuickStart(5);

    await suspendApp(services, 310_000);
    await advanceTime(2000);

    expect(services.haptics.playedPatterns).toEqual([]);
  });

  test('gives the notification of a live run no sound by default', async () => {
    const { notifications } = await startQuickStart(5);

    expect(notifications.scheduledNotification).toMatchObject({
      hasSound: false,
      hasVibration: true,
    });
  });

  test('plays no tone in a live run by default', async () => {
    const { audio } = await startQuickStart(5);

    await advanceTime(300_000);

    expect(audio.playedTones).toEqual([]);
  });

  test('plays tones in a rehearsal by default', async () => {
    const services = await renderApp({ talks: [buildTalk()] });
    await startTalk(services, 'Rehearse');

    await advanceTime(300_000);

    expect(services.audio.playedTones).toEqual(['warning', 'warning', 'timeUp']);
  });

  test('does not vibrate with vibration off', async () => {
    const { haptics } = await startQuickStart(5, { settings: { isVibrationEnabled: false } });

    await advanceTime(300_000);

    expect(haptics.playedPatterns).toEqual([]);
  });
});

describe('end notification', () => {
  test('is scheduled for time up at Start', async () => {
    const { notifications } = await startQuickStart(5);

    expect(notifications.scheduledNotification.delayMs).toBe(300_000);
  });

  test.each(['Pause', 'End'])('is cancelled by %s', async (buttonName) => {
    const { notifications } = await startQuickStart(5);
    await advanceTime(10_000);

    await pressButton(buttonName);

    expect(notifications.scheduledNotification).toBeNull();
  });

  test('is moved by Resume', async () => {
    const { notifications } = await startQuickStart(5);
    await advanceTime(10_000);
    await pressButton('Pause');
    await advanceTime(40_000);

    await pressButton('Resume');

    expect(notifications.scheduledNotification.delayMs).toBe(290_000);
  });

  test('is moved by a change of the target', async () => {
    const { notifications } = await startQuickStart(5, { tier: 'pro' });
    await advanceTime(9000);
    await openTimerOptions();

    await pressButton('One minute less');

    expect(notifications.scheduledNotification.delayMs).toBe(230_000);
  });

  test('is replaced by a banner if the permission is denied', async () => {
    await startQuickStart(5, {
      configure: ({ notifications }) => {
        notifications.promptResponse = 'denied';
      },
    });

    expect(screen.getByRole('alert')).toHaveTextContent(/works only while the app is open/);
  });
});

describe('screen', () => {
  test('stays awake while ready, until Cancel', async () => {
    const { display } = await renderApp();
    await pressButton('From format');
    await pressButton('Run now: Lightning talk');
    await waitForDoubleTapGuard();
    expect(display.isKeptAwake).toBe(true);

    await pressButton('Cancel');

    expect(display.isKeptAwake).toBe(false);
  });

  test.each([
    ['running', 60_000],
    ['over time', 400_000],
  ])('stays awake while %s', async (_, elapsedMs) => {
    const { display } = await startQuickStart(5);

    await advanceTime(elapsedMs);

    expect(display.isKeptAwake).toBe(true);
  });

  test.each([
    ['Pause', true],
    ['End', false],
  ])('after %s has keep-awake set to %s', async (buttonName, expectedIsKeptAwake) => {
    const { display } = await startQuickStart(5);
    await advanceTime(5000);

    await pressButton(buttonName);

    expect(display.isKeptAwake).toBe(expectedIsKeptAwake);
  });
});

describe('preflight', () => {
  async function renderPreflight(configure) {
    const services = await renderApp({ talks: [buildTalk()], configure });
    await openPreflight(services);
    return services;
  }

  async function passVisualCheck() {
    await pressButton(/Colour flash/);
    await pressButton('Close');
    await pressButton('OK');
  }

  test('holds each colour of the flash for a second', async () => {
    await renderPreflight();
    await pressButton(/Colour flash/);

    await advanceTime(999);
    expect(screen.getByRole('button', { name: 'Close' })).toHaveStyle({
      backgroundColor: '#0B4D2C',
    });
    await advanceTime(1);
    expect(screen.getByRole('button', { name: 'Close' })).toHaveStyle({
      backgroundColor: '#FFC233',
    });
  });

  test('starts the vibration test after the flash is marked', async () => {
    const { haptics } = await renderPreflight();

    await passVisualCheck();

    expect(haptics.playedPatterns).toEqual(['double']);
  });

  test('starts the tone test after the vibration is marked', async () => {
    const { audio } = await renderPreflight();
    await passVisualCheck();

    await pressButton('Failed');

    expect(audio.playedTones).toEqual(['warning']);
  });

  test('stores the check results with the run', async () => {
    const services = await renderPreflight();
    await passVisualCheck();
    await pressButton('Failed');

    await pressButton('Continue');
    await pressStart();

    const [run] = await loadStoredRuns(services);
    expect(run.preflight).toEqual({ visual: true, haptic: false, audio: null });
  });

  test('warns of a silenced device', async () => {
    await renderPreflight(({ audio }) => {
      audio.muteState = 'muted';
    });

    expect(screen.getByRole('alert')).toHaveTextContent(/audio cues are muted/);
  });

  test('leads to the system settings when notifications are denied', async () => {
    const services = await renderPreflight(({ notifications }) => {
      notifications.permission = 'denied';
    });

    await pressButton('Open phone settings');

    expect(services.notifications.hasOpenedSettings).toBe(true);
  });
});
