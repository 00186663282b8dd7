import { screen } from '@testing-library/react-native';
import { DEFAULT_ZONES } from '../../src/domain/talk/defaultZones';
import { loadStoredRuns } from '../support/loadStoredRuns';
import { relaunchApp, renderApp } from '../support/renderApp';
import {
  getTimerText,
  openPreflight,
  openTimerOptions,
  pressStart,
  waitForDoubleTapGuard,
} from '../support/runActions';
import { PITCH, startPitch } from '../support/startPitch';
import {
  advanceTime,
  enterText,
  navigateBack,
  pressButton,
  pressDialogButton,
  pressElement,
  queryButton,
  suspendApp,
} from '../support/userActions';

describe('finish by a clock time', () => {
  const now = new Date(2027, 0, 8, 16, 7);

  async function enterQuickFinishTime(time, options = { now }) {
    const services = await renderApp(options);
    await pressButton('Other length');
    await pressElement('radio', 'Finish time');
    await enterText('HH:mm', time);
    return services;
  }

  async function enterPreflightFinishTime(time) {
    const services = await renderApp({ now, tier: 'pro', talks: [PITCH] });
    await openPreflight(services);
    await pressElement('switch', 'Finish by a clock time');
    await enterText('HH:mm', time);
  }

  test('counts 23:00 from 16:07 to 16:30', async () => {
    await enterQuickFinishTime('16:30');

    await pressButton('Start');

    expect(getTimerText()).toBe('23:00');
  });

  test('counts to a time just after midnight', async () => {
    await enterQuickFinishTime('0:10', { now: new Date(2027, 0, 8, 23, 50) });

    await pressButton('Start');

    expect(getTimerText()).toBe('20:00');
  });

  test('shows the finish time during the run', async () => {
    await enterQuickFinishTime('16:30');
    await advanceTime(20_600);

    await pressButton('Start');

    expect(screen.getByText('Finish by 16:30')).toBeOnTheScreen();
  });

  test('has no Pause, also after a kill', async () => {
    const services = await enterQuickFinishTime('16:30');
    await pressButton('Start');

    await relaunchApp(services, 60_000);

    expect(getTimerText()).toBe('22:00');
    expect(queryButton('Pause')).not.toBeOnTheScreen();
  });

  test.each([
    ['16:00', /already passed/],
    ['19:08', /more than 180 minutes away/],
  ])('explains why %s cannot be used', async (time, expectedMessage) => {
    await enterQuickFinishTime(time);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(queryButton('Start')).toBeDisabled();
  });

  test('takes the time left at Start as the target', async () => {
    await enterPreflightFinishTime('16:30');
    await pressButton('Skip checks');
    await advanceTime(180_000);

    await pressButton('Start');

    expect(getTimerText()).toBe('20:00');
  });

  test('cannot start once the time has passed', async () => {
    await enterPreflightFinishTime('16:08');
    await pressButton('Skip checks');

    await advanceTime(60_000);

    expect(queryButton('Finish time has passed')).toBeDisabled();
  });

  test('applies Smart Fit to this run only', async () => {
    await enterPreflightFinishTime('16:17');
    await pressElement('switch', /Smart Fit/);
    await pressButton('Skip checks');

    await pressStart();

    expect(screen.getByLabelText('Time left in section: 3:00')).toBeOnTheScreen();
    await navigateBack();
    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });
});

describe('changing the time mid-run', () => {
  async function subtractMinute(options) {
    const services = await startPitch(options);
    await advanceTime(9000);
    await openTimerOptions();
    await pressButton('One minute less');
    return services;
  }

  test('updates pace and recovery at once', async () => {
    await subtractMinute();

    await pressButton('One minute less');
    await pressButton('Done');

    expect(screen.getByText('2:00 behind')).toBeOnTheScreen();
    expect(queryButton('Recovery plan')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await subtractMinute();

    await pressButton('Undo');

    expect(getTimerText()).toBe('14:50');
  });

  test('survives a kill', async () => {
    const services = await subtractMinute();

    await relaunchApp(services, 10_000);

    expect(getTimerText()).toBe('13:40');
  });

  test('needs Pro', async () => {
    await subtractMinute({ tier: 'free' });

    await pressButton('Close');

    expect(getTimerText()).toBe('14:50');
  });
});

describe('auto-advance', () => {
  const talkFields = { autoAdvance: true };

  test.each([
    ['backgrounding', suspendApp],
    ['a kill', relaunchApp],
  ])('is in the correct section after %s', async (_, interruptApp) => {
    const services = await startPitch({ talkFields });

    await interruptApp(services, 800_000);

    expect(screen.getByRole('heading', { name: 'Closing' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Time left in section: 1:40')).toBeOnTheScreen();
  });

  test('signals the section change', async () => {
    const { haptics } = await startPitch({ talkFields, tier: 'free' });

    await advanceTime(302_000);

    expect(haptics.playedPatterns).toEqual(['sectionEnd']);
  });

  test('ignores Next just after an automatic change', async () => {
    await startPitch({ talkFields });
    await advanceTime(300_500);

    await pressButton('Next section');

    expect(screen.getByRole('heading', { name: 'Demo' })).toBeOnTheScreen();
  });
});

describe('display choices', () => {
  test.each([
    ['Time spoken', '0:10'],
    ['Time left in section', '4:50'],
  ])('keeps "%s" as the large number after a kill', async (choice, expectedText) => {
    const services = await startPitch({ tier: 'free' });
    await advanceTime(4000);
    await openTimerOptions();

    await pressElement('radio', choice);
    await relaunchApp(services, 5000);

    expect(getTimerText()).toBe(expectedText);
  });

  test.each([
    [true, '14:01'],
    [false, '2:01 PM'],
  ])('shows the time of day for is24HourClock %s', async (is24HourClock, expectedText) => {
    await startPitch({
      now: new Date(2027, 0, 8, 14, 0),
      settings: { isTimeOfDayShown: true },
      configure: ({ deviceLocale }) => {
        deviceLocale.is24HourClock = is24HourClock;
      },
    });

    await advanceTime(60_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('starts a zone at a fixed time left, also after a kill', async () => {
    const warning = { remainingSec: 840, colour: '#112233', hapticPattern: 'long' };
    const services = await startPitch({ talkFields: { zones: [...DEFAULT_ZONES, warning] } });

    await relaunchApp(services, 60_000);

    expect(screen.getByTestId('run-screen')).toHaveStyle({ backgroundColor: '#112233' });
  });
});

describe('rehearsing from a section', () => {
  async function selectDemo() {
    const services = await renderApp({ talks: [PITCH] });
    await openPreflight(services, 'Rehearse');
    await pressButton(/Start from/);
    await pressDialogButton(services, '2. Demo');
    return services;
  }

  async function rehearseDemoAlone() {
    const services = await selectDemo();
    await pressElement('switch', 'Only this section');
    await pressButton('Skip checks');
    await pressStart();
    await relaunchApp(services, 499_000);
    await advanceTime(1000);
    await pressButton('End');
    return services;
  }

  test('times the remaining sections', async () => {
    await selectDemo();

    await pressButton('Skip checks');

    expect(getTimerText()).toBe('10:00');
  });

  test('stores the section’s time for statistics, also after a kill', async () => {
    const services = await rehearseDemoAlone();

    expect(await loadStoredRuns(services)).toMatchObject([
      { isPartial: true, mode: 'practice', sectionDeltas: { Demo: 20 } },
    ]);
  });

  test('does not count as the talk’s last result', async () => {
    await rehearseDemoAlone();

    await navigateBack();

    expect(screen.getByText('Not rehearsed')).toBeOnTheScreen();
  });

  test('repeats the same section at Run again', async () => {
    await rehearseDemoAlone();
    await waitForDoubleTapGuard();

    await pressButton('Run again');

    expect(getTimerText()).toBe('8:00');
  });
});
