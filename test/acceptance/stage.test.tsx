import { screen } from '@testing-library/react-native';
import { loadStoredRuns } from '../support/loadStoredRuns';
import { getTimerText, waitForDoubleTapGuard } from '../support/runActions';
import { startPitch } from '../support/startPitch';
import { advanceTime, pressButton, queryButton } from '../support/userActions';

test('shows 0:40 to spare when a 5:00 section ends at 4:20', async () => {
  await startPitch({ tier: 'free' });
  await advanceTime(260_400);

  await pressButton('Next section');

  expect(screen.getByText('0:40 to spare')).toBeOnTheScreen();
});

test('does not show time to spare for a talk that was cut off', async () => {
  await startPitch();
  await advanceTime(857_000);

  await pressButton('End');

  expect(screen.getByText('Ended 0:43 early')).toBeOnTheScreen();
});

describe('speakers', () => {
  test.each([
    ['portrait', { width: 390, height: 844 }],
    ['landscape', { width: 844, height: 390 }],
  ])('shows the speaker, slides and cue in %s', async (_, window) => {
    await startPitch({ window });

    expect(screen.getByText('Speaker 1 · Slides 1–5')).toBeOnTheScreen();
    expect(screen.getByText('Smile.')).toBeOnTheScreen();
  });

  test('leaves them out without Pro', async () => {
    await startPitch({ tier: 'free' });

    expect(screen.queryByText(/Speaker 1|Smile/)).not.toBeOnTheScreen();
  });

  test('names the next speaker with a signal 30 s before a handoff', async () => {
    const { haptics } = await startPitch();

    await advanceTime(270_000);

    expect(screen.getByText('Speaker 2 in 0:30 · Slide 6')).toBeOnTheScreen();
    expect(haptics.playedPatterns).toEqual(['handoff']);
  });
});

describe('recovery', () => {
  async function openRecoveryPlan(overrunMs) {
    const services = await startPitch();
    await advanceTime(300_000 + overrunMs);
    await pressButton('Recovery plan');
    await waitForDoubleTapGuard();
    return services;
  }

  test('cuts only the later, unprotected section after 90 s of overrun', async () => {
    await openRecoveryPlan(90_000);

    const cutLabels = screen.getAllByLabelText(/: from/).map((row) => row.props['aria-label']);
    expect(cutLabels).toEqual(['Demo: from 8:00 to 6:30']);
  });

  test('keeps the countdown visible beside the plan', async () => {
    await openRecoveryPlan(90_000);

    expect(getTimerText()).toBe('8:30');
  });

  test('shows the overrun that cannot be absorbed', async () => {
    await openRecoveryPlan(200_000);

    expect(screen.getByText('Still 0:20 over.')).toBeOnTheScreen();
  });

  test('shortens the upcoming section at Accept', async () => {
    await openRecoveryPlan(90_000);

    await pressButton('Accept');
    await waitForDoubleTapGuard();
    await pressButton('Next section');

    expect(screen.getByLabelText('Time left in section: 6:30')).toBeOnTheScreen();
  });

  test('changes nothing at Dismiss', async () => {
    await openRecoveryPlan(90_000);

    await pressButton('Dismiss');

    expect(screen.getByText('1:30 behind')).toBeOnTheScreen();
  });

  test('returns only when the overrun has grown by another 30 s', async () => {
    await openRecoveryPlan(90_000);
    await pressButton('Dismiss');

    await advanceTime(29_000);
    expect(queryButton('Recovery plan')).not.toBeOnTheScreen();
    await advanceTime(1000);
    expect(queryButton('Recovery plan')).toBeOnTheScreen();
  });

  test.each([
    ['Accept', true],
    ['Dismiss', false],
  ])('stores the plan with the run at %s', async (buttonName, accepted) => {
    const services = await openRecoveryPlan(90_000);

    await pressButton(buttonName);

    const [run] = await loadStoredRuns(services);
    expect(run.recoveryPlans).toMatchObject([
      { accepted, cuts: [{ sectionId: 'Demo', fromSec: 480, toSec: 390 }] },
    ]);
  });

  test('is not offered without Pro', async () => {
    await startPitch({ tier: 'free' });

    await advanceTime(390_000);

    expect(queryButton('Recovery plan')).not.toBeOnTheScreen();
  });
});
