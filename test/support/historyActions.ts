import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { waitForDoubleTapGuard } from './runActions';
import { advanceTime, pressButton } from './userActions';

/** Finds the rows of History by the year of `buildRunSeries`. */
export function getHistoryRows() {
  return screen.queryAllByRole('button', { name: /2026/ });
}

/** Takes the options of `renderApp`. */
export async function openHistory(options) {
  const services = await renderApp(options);
  await pressButton('History');
  return services;
}

export async function openNewestResult(options) {
  const services = await openHistory(options);
  fireEvent.press(getHistoryRows()[0]);
  await advanceTime(0);
  await waitForDoubleTapGuard();
  return services;
}
