import type { ComponentType } from 'react';
import type { AppLifecycle } from './AppLifecycle';
import type { AudioService } from './AudioService';
import type { Clock } from './Clock';
import type { DialogService } from './DialogService';
import type { DisplayService } from './DisplayService';
import type { FileService } from './FileService';
import type { HapticService } from './HapticService';
import type { LocaleService } from './LocaleService';
import type { NotificationService } from './NotificationService';
import type { PurchaseService } from './PurchaseService';
import type { SecureStorage } from './SecureStorage';
import type { SqlDriver } from './SqlDriver';
import type { TimePickerProps } from './TimePickerProps';
import type { WatchTransport } from './WatchTransport';

/** Everything that the app needs from the device. Each entry point builds one. */
export type Services = {
  audio: AudioService;
  clock: Clock;
  dialogs: DialogService;
  display: DisplayService;
  files: FileService;
  haptics: HapticService;
  lifecycle: AppLifecycle;
  locale: LocaleService;
  notifications: NotificationService;
  purchases: PurchaseService;
  secureStorage: SecureStorage;
  watchTransport: WatchTransport;
  TimePicker: ComponentType<TimePickerProps>;
  copyToClipboard: (text: string) => Promise<void>;
  /** Returns a random lower-case UUID. */
  createId: () => string;
  /** Writes to the device log only. `operation` names what failed. */
  logError: (operation: string, error: unknown) => void;
  openSqlDriver: () => Promise<SqlDriver>;
};
