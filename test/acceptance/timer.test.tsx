import { screen } from '@testing-library/react-native';
import { getDebugName, Reaction } from 'mobx';
import { Profiler } from 'react';
import { StyleSheet } from 'react-native';
import { killApp, launchApp, relaunchApp, renderApp } from '../support/renderApp';
import { getTimerText, startLightningTalk } from '../support/runActions';
import { startQuickStart } from '../support/startQuickStart';
import {
  advanceTime,
  navigateBack,
  pressButton,
  pressDialogButton,
  setInForeground,
  suspendApp,
} from '../support/userActions';

const HOUR_MS = 3_600_000;
const DIGIT_HEIGHT_EM = 0.71;

async function sampleTimerText(sampleCount, intervalMs) {
  const texts = [];
  while (texts.length < sampleCount) {
    texts.push(getTimerText());
    await advanceTime(intervalMs);
  }
  return texts;
}

async function cycleBackground(services, cycleCount, cycleMs) {
  for (let index = 0; index < cycleCount; index += 1) {
    await suspendApp(services, cycleMs / 2);
    await advanceTime(cycleMs / 2);
  }
}

/** Each render of an `observer` component is tracked by a reaction named after it. */
async function getRenderedObservers(durationMs) {
  const trackSpy = jest.spyOn(Reaction.prototype, 'track');
  await advanceTime(durationMs);
  const reactionNames = trackSpy.mock.contexts.map((reaction) => getDebugName(reaction));
  trackSpy.mockRestore();
  return reactionNames.flatMap((name) => /^observer(.+)/.exec(name)?.[1] ?? []).sort();
}

function getTimerStyle() {
  return StyleSheet.flatten(screen.getByRole('timer').props.style);
}

describe('display', () => {
  test('holds the target for one second, and then shows each second once', async () => {
    await startQuickStart(10);

    expect(await sampleTimerText(6, 500)).toEqual([
      '10:00',
      '10:00',
      '9:59',
      '9:59',
      '9:58',
      '9:58',
    ]);
  });

  test('counts through zero into the overrun', async () => {
    await startQuickStart(5);
    await advanceTime(299_000);

    expect(await sampleTimerText(3, 1000)).toEqual(['0:01', '0:00', '+0:01']);
  });

  test('keeps the size and position of the digits from 11:11 to 10:08', async () => {
    await startQuickStart(20);
    await advanceTime(529_000);
    const { fontSize } = getTimerStyle();

    await advanceTime(63_000);

    expect(getTimerText()).toBe('10:08');
    expect(getTimerStyle()).toMatchObject({ fontSize, fontVariant: ['tabular-nums'] });
  });

  test('makes the digits at least half the height in landscape', async () => {
    await startQuickStart(5, {
      window: { width: 844, height: 390 },
      insets: { top: 0, bottom: 21, left: 47, right: 47 },
    });

    expect(getTimerStyle().fontSize * DIGIT_HEIGHT_EM).toBeGreaterThanOrEqual(195);
  });

  test('stays inside the safe area', async () => {
    await startQuickStart(5, { insets: { top: 59, bottom: 34, left: 0, right: 0 } });

    expect(screen.getByTestId('run-screen')).toHaveStyle({ paddingTop: 71, paddingBottom: 38 });
  });
});

describe('cost of a running timer', () => {
  test('commits once a second', async () => {
    const onRender = jest.fn();
    await renderApp({ wrapper: (props) => <Profiler id="app" onRender={onRender} {...props} /> });
    await startLightningTalk();
    await advanceTime(2000);
    onRender.mockClear();

    await sampleTimerText(20, 250);

    expect(onRender).toHaveBeenCalledTimes(5);
  });

  test('re-renders only the figures at a tick', async () => {
    await renderApp();
    await startLightningTalk();
    await advanceTime(2000);

    expect(await getRenderedObservers(1000)).toEqual(['RunTimeline', 'TimerDigits', 'TimerText']);
  });

  test('has no timeout pending while paused', async () => {
    await startQuickStart(5);
    await advanceTime(2000);

    await pressButton('Pause');

    expect(jest.getTimerCount()).toBe(0);
  });

  test('has no timeout pending in the background', async () => {
    const services = await startQuickStart(5);
    await advanceTime(2000);

    await setInForeground(services, false);
    await advanceTime(0);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('clock', () => {
  test('shows the correct time after 60 s in the background', async () => {
    const services = await startQuickStart(5);

    await suspendApp(services, 60_000);

    expect(getTimerText()).toBe('4:00');
  });

  test('shows the correct time in the first frame after 10 min of device sleep', async () => {
    const services = await startQuickStart(20);

    await suspendApp(services, 600_000);

    expect(getTimerText()).toBe('10:00');
  });

  test.each([HOUR_MS, -HOUR_MS])('ignores a wall-clock change of %d ms', async (deltaMs) => {
    const services = await startQuickStart(5);

    services.clock.shiftWallTime(deltaMs);
    await advanceTime(1000);

    expect(getTimerText()).toBe('4:59');
  });

  test.each([
    ['midnight', '2027-01-08T23:59+01:00'],
    ['the start of daylight saving', '2027-03-28T01:59+01:00'],
    ['the end of daylight saving', '2027-10-31T02:59+02:00'],
  ])('runs through %s', async (_, startTime) => {
    await startQuickStart(5, { now: new Date(startTime) });

    await advanceTime(120_000);

    expect(getTimerText()).toBe('3:00');
  });

  test('uses exactly 30 s and keeps one timeout over ten background cycles', async () => {
    const services = await startQuickStart(5);

    await cycleBackground(services, 10, 3000);

    expect(getTimerText()).toBe('4:30');
    expect(jest.getTimerCount()).toBe(1);
  });

  test('does not count a pause', async () => {
    await startQuickStart(5);
    await advanceTime(10_000);

    await pressButton('Pause');
    await advanceTime(40_000);
    await pressButton('Resume');
    await advanceTime(5000);

    expect(getTimerText()).toBe('4:45');
  });
});

describe('taps', () => {
  test('advances once for two taps on Next within 200 ms', async () => {
    await renderApp();
    await startLightningTalk();
    await advanceTime(20_000);

    await pressButton('Next section');
    await advanceTime(200);
    await pressButton('Next section');

    expect(screen.getByRole('heading', { name: 'Main point' })).toBeOnTheScreen();
  });

  test('stays paused after a double tap on Pause', async () => {
    await startQuickStart(5);
    await advanceTime(5000);

    await pressButton('Pause');
    await advanceTime(200);
    await pressButton('Resume');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('triggers nothing on Results with the second tap on the last section', async () => {
    await renderApp();
    await startLightningTalk();
    await advanceTime(30_000);
    await pressButton('Next section');
    await advanceTime(5000);
    await pressButton('Next section');
    await advanceTime(5000);

    await pressButton('Finish');
    await advanceTime(200);
    await pressButton('Run again');

    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });

  test('is running at 3:05 after End at 3:00 and Undo 5 s later', async () => {
    await startQuickStart(5);
    await advanceTime(180_000);
    await pressButton('End');
    await advanceTime(5000);

    await pressButton('Undo');

    expect(await sampleTimerText(2, 1000)).toEqual(['1:55', '1:54']);
  });

  test('returns to the previous section at Undo', async () => {
    await renderApp();
    await startLightningTalk();
    await advanceTime(10_000);
    await pressButton('Next section');
    await advanceTime(5000);

    await pressButton('Undo');

    expect(screen.getByLabelText('Time left in section: 0:15')).toBeOnTheScreen();
  });

  test.each(['Next section', 'End'])('stops offering Undo 10 s after %s', async (buttonName) => {
    await renderApp();
    await startLightningTalk();
    await advanceTime(10_300);
    await pressButton(buttonName);

    await advanceTime(10_000);

    expect(screen.queryByRole('button', { name: 'Undo', disabled: false })).not.toBeOnTheScreen();
  });

  test('continues the run after Back, and Home leads back to it', async () => {
    await startQuickStart(5);

    await navigateBack();
    await advanceTime(30_000);
    await pressButton(/Back to timer/);

    expect(getTimerText()).toBe('4:30');
  });

  test.each([
    ['End it', '10:00'],
    ['Cancel', '4:30'],
  ])('asks before a new run replaces the current one: %s', async (buttonLabel, expectedTime) => {
    const services = await startQuickStart(5);
    await navigateBack();
    await advanceTime(30_000);

    await pressButton('Start 10 min');
    await pressDialogButton(services, buttonLabel);

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  });
});

describe('after a kill straight after Next at 0:20', () => {
  async function killAfterNext() {
    const services = await renderApp();
    await startLightningTalk();
    await advanceTime(20_000);
    await pressButton('Next section');
    await killApp();
    return services;
  }

  test.each([
    ['2 min later', (clock) => clock.simulateSleep(120_000)],
    ['after a reboot of 2 min', (clock) => clock.simulateReboot(120_000)],
    [
      '2 min later with the clock set back',
      (clock) => {
        clock.simulateSleep(120_000);
        clock.shiftWallTime(-HOUR_MS);
      },
    ],
  ])('reopens the run with its mark %s', async (_, changeClock) => {
    const services = await killAfterNext();
    changeClock(services.clock);

    await launchApp(services);

    expect(getTimerText()).toBe('2:40');
    expect(screen.getByLabelText('Time left in section: 2:00')).toBeOnTheScreen();
  });

  test('lists the run as abandoned after more than 6 h', async () => {
    const services = await killAfterNext();
    services.clock.simulateSleep(6 * HOUR_MS + 1);

    await launchApp(services);
    await pressButton('History');

    expect(screen.getByText('Abandoned')).toBeOnTheScreen();
  });
});

describe('storage failures', () => {
  async function failWriteOfNext() {
    const services = await renderApp();
    await startLightningTalk();
    await advanceTime(20_000);
    services.sqlDriver.shouldFail = () => true;
    await pressButton('Next section');
    return services;
  }

  test('keeps timing and tells the user when a write fails', async () => {
    await failWriteOfNext();

    await advanceTime(5000);

    expect(getTimerText()).toBe('4:35');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  });

  test('stores the mark once writes succeed again', async () => {
    const services = await failWriteOfNext();

    services.sqlDriver.shouldFail = () => false;
    await advanceTime(3000);
    await relaunchApp(services);

    expect(screen.getByRole('heading', { name: 'Main point' })).toBeOnTheScreen();
  });

  test('shows the result of a run that could not be stored', async () => {
    await failWriteOfNext();

    await pressButton('End');

    expect(screen.getByText('0:20 of 0:30')).toBeOnTheScreen();
  });

  test('shows an error and keeps the data when the database fails to open', async () => {
    const services = await startQuickStart(5);
    await killApp();
    services.sqlDriver.shouldFail = () => true;
    await launchApp(services);
    expect(screen.getByText('Couldn’t open your talks')).toBeOnTheScreen();

    services.sqlDriver.shouldFail = () => false;
    await pressButton('Try again');

    expect(getTimerText()).toBe('5:00');
  });
});
