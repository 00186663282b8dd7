import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FakeTimePicker } from '../../dev/fakes/FakeTimePicker';
import { App } from '../../src/App';
import { createTestServices } from './createTestServices';
import { advanceTime } from './userActions';

const DEFAULT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const DEFAULT_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

afterEach(() => {
  jest.useRealTimers();
});

/** Launches the app on existing `services`; after `killApp`, this is a relaunch. */
export async function launchApp(services, { insets = DEFAULT_INSETS, wrapper = undefined } = {}) {
  const frame = { x: 0, y: 0, ...Dimensions.get('window') };
  render(
    <SafeAreaProvider initialMetrics={{ frame, insets }}>
      <App services={services} />
    </SafeAreaProvider>,
    { wrapper },
  );
  await advanceTime(0);
}

/** Ends the process without a lifecycle event, as a crash does. */
export async function killApp() {
  screen.unmount();
  await act(async () => {});
}

/**
 * Launches the real `App` on a new simulated phone under fake timers, and returns its services.
 * `seed` is `{ tier, talks, runs, settings }`; `configure(services)` runs before the launch.
 */
export async function renderApp({
  now = new Date(2027, 0, 8, 10, 0),
  window = {},
  insets = DEFAULT_INSETS,
  wrapper = undefined,
  configure = undefined,
  ...seed
} = {}) {
  const services = await createTestServices(seed);
  services.TimePicker = FakeTimePicker;
  jest.useFakeTimers({ now });
  const dimensions = { ...DEFAULT_WINDOW, ...window };
  Dimensions.set({ window: dimensions, screen: dimensions });
  await configure?.(services);
  await launchApp(services, { insets, wrapper });
  return services;
}

export async function relaunchApp(services, downtimeMs = 0) {
  await killApp();
  services.clock.simulateSleep(downtimeMs);
  await launchApp(services);
}
