import { act, fireEvent, screen } from '@testing-library/react-native';

/** Advances the fake timers and the clock. React renders once, at the end. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // That render can start more asynchronous work, such as a new screen's query.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Presses the element with `role` and accessible `name`. No time passes. */
export async function pressElement(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressElement('button', name);
}

/** Replaces the text of the field with `label`. */
export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Presses a button of the open native alert or action sheet. */
export async function pressDialogButton(services, label) {
  const { buttons = [], selectButton } = services.dialogs.openDialog ?? {};
  const labels = buttons.map((button) => button.label);
  if (!labels.includes(label)) {
    throw new Error(`No open dialog has the button "${label}"; buttons: [${labels.join(', ')}]`);
  }
  await act(async () => selectButton(labels.indexOf(label)));
  await advanceTime(0);
}

export async function selectTalkMenuItem(services, talkTitle, label) {
  await pressButton(`More actions for ${talkTitle}`);
  await pressDialogButton(services, label);
}

/** Sends the native back event to the top screen, which may prevent its removal. */
export async function navigateBack() {
  const topScreen = screen.UNSAFE_root.findAll(({ props }) => props.onHeaderBackButtonClicked).at(
    -1,
  );
  await act(async () => topScreen.props.onHeaderBackButtonClicked());
  await advanceTime(0);
}

export async function setInForeground(services, isInForeground) {
  await act(async () => services.lifecycle.setInForeground(isInForeground));
}

/** Backgrounds the app for `durationMs`, during which no timer fires, and returns to it. */
export async function suspendApp(services, durationMs) {
  await setInForeground(services, false);
  services.clock.simulateSleep(durationMs);
  await setInForeground(services, true);
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}
