import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressDialogButton } from './userActions';

const DOUBLE_TAP_GUARD_MS = 400;

export function getTimerText() {
  return screen.getByRole('timer').props.children;
}

export function waitForDoubleTapGuard() {
  return advanceTime(DOUBLE_TAP_GUARD_MS);
}

/** From Home, starts the built-in format with sections of 0:30, 4:00 and 0:30. */
export async function startLightningTalk() {
  await pressButton('From format');
  await pressButton('Run now: Lightning talk');
  await pressStart();
}

/** From Home, opens Preflight for the only talk. `menuItem` is "Go live" or "Rehearse". */
export async function openPreflight(services, menuItem = 'Go live') {
  await pressButton(/^More actions for/);
  await pressDialogButton(services, menuItem);
}

export async function pressStart() {
  await waitForDoubleTapGuard();
  await pressButton('Start');
}

export async function startTalk(services, menuItem = 'Go live') {
  await openPreflight(services, menuItem);
  await pressButton('Skip checks');
  await pressStart();
}

/** Takes one second. */
export async function openTimerOptions() {
  fireEvent.press(screen.getByHintText('Opens the timer options'));
  await advanceTime(1000);
}
