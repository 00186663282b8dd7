import type { DeviceLocale } from '../../src/services/LocaleService';
import type { Services } from '../../src/services/Services';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAudioService } from './FakeAudioService';
import { FakeClock } from './FakeClock';
import { FakeDialogService } from './FakeDialogService';
import { FakeDisplayService } from './FakeDisplayService';
import { FakeFileService } from './FakeFileService';
import { FakeHapticService } from './FakeHapticService';
import { FakeNotificationService } from './FakeNotificationService';
import { FakePurchaseService } from './FakePurchaseService';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeWatchTransport } from './FakeWatchTransport';
import type { SqlJsDriver } from './SqlJsDriver';

/** A simulated phone. It imports no React Native module, so it also runs in plain Node. */
export class FakeServices implements Services {
  readonly audio = new FakeAudioService();
  readonly clock = new FakeClock();
  readonly dialogs = new FakeDialogService();
  readonly display = new FakeDisplayService();
  readonly files = new FakeFileService();
  readonly haptics = new FakeHapticService();
  readonly lifecycle = new FakeAppLifecycle();
  readonly locale = { getDeviceLocale: (): DeviceLocale => this.deviceLocale };
  readonly notifications = new FakeNotificationService();
  readonly purchases = new FakePurchaseService();
  readonly secureStorage = new FakeSecureStorage();
  readonly watchTransport = new FakeWatchTransport();
  /** Entry points that render set this to `FakeTimePicker`. */
  TimePicker: Services['TimePicker'] = () => null;

  deviceLocale: DeviceLocale = { languageTags: ['en-US'], is24HourClock: true };
  clipboardText = '';
  readonly loggedErrors: { operation: string; error: unknown }[] = [];

  private idCount = 0;

  constructor(readonly sqlDriver: SqlJsDriver) {}

  copyToClipboard = (text: string): Promise<void> => {
    this.clipboardText = text;
    return Promise.resolve();
  };

  createId = (): string => {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  };

  logError = (operation: string, error: unknown): void => {
    this.loggedErrors.push({ operation, error });
  };

  openSqlDriver = (): Promise<SqlJsDriver> => Promise.resolve(this.sqlDriver);
}
