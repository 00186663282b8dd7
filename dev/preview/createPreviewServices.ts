import type { SecureStorage } from '../../src/services/SecureStorage';
import type { Services } from '../../src/services/Services';
import { createSampleData } from '../fakes/createSampleData';
import { FakeServices } from '../fakes/FakeServices';
import { FakeTimePicker } from '../fakes/FakeTimePicker';
import { seedDevice } from '../fakes/seedDevice';
import { browserFileService } from './browserFileService';
import { openBrowserDatabase } from './openBrowserDatabase';
import { pairPreviewWatch } from './pairPreviewWatch';

const browserStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  deleteItem: (key) => Promise.resolve(localStorage.removeItem(key)),
};

/** `options` are the URL parameters that docs/architecture.md lists. */
export async function createPreviewServices(
  options: URLSearchParams,
): Promise<Services & Pick<FakeServices, 'dialogs'>> {
  const fakes = new FakeServices(await openBrowserDatabase());
  const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  fakes.deviceLocale = {
    languageTags: [...navigator.languages],
    is24HourClock: !timeFormat.hour12,
  };
  document.addEventListener('visibilitychange', () => {
    fakes.lifecycle.setInForeground(!document.hidden);
  });
  if (options.has('muted')) fakes.audio.muteState = 'muted';
  if (options.has('denied')) fakes.notifications.permission = 'denied';
  if (options.has('offline')) fakes.purchases.connection = 'unreachable';

  const services = {
    ...fakes,
    files: browserFileService,
    secureStorage: browserStorage,
    TimePicker: FakeTimePicker,
    copyToClipboard: (text: string) => navigator.clipboard.writeText(text),
    createId: () => crypto.randomUUID(),
    logError: console.warn,
  };
  if (options.has('pro')) await seedDevice(services, { tier: 'pro' });
  if (options.has('sample')) await seedDevice(services, createSampleData(Date.now()));
  if (options.has('watch')) pairPreviewWatch(services);
  return services;
}
