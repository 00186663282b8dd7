import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../services/Services';
import type { SqlDriver } from '../services/SqlDriver';
import { createDeviceAppLifecycle } from './createDeviceAppLifecycle';
import { createDeviceAudioService } from './createDeviceAudioService';
import { createDeviceClock } from './createDeviceClock';
import { createDeviceDialogService } from './createDeviceDialogService';
import { createDeviceDisplayService } from './createDeviceDisplayService';
import { createDeviceFileService } from './createDeviceFileService';
import { createDeviceHapticService } from './createDeviceHapticService';
import { createDeviceNotificationService } from './createDeviceNotificationService';
import { createDevicePurchaseService } from './createDevicePurchaseService';
import { createDeviceSecureStorage } from './createDeviceSecureStorage';
import { createNativeWatchTransport } from './createNativeWatchTransport';
import { DeviceTimePicker } from './DeviceTimePicker';
import { getDeviceLocale } from './getDeviceLocale';
import { logErrorToConsole } from './logErrorToConsole';
import { openDeviceSqlDriver } from './openDeviceSqlDriver';

export function createDeviceServices(): Services {
  // Android mounts `App` again when it re-creates the activity, which must reuse the connection.
  let sqlDriver: SqlDriver | undefined;
  return {
    audio: createDeviceAudioService(),
    clock: createDeviceClock(),
    dialogs: createDeviceDialogService(),
    display: createDeviceDisplayService(),
    files: createDeviceFileService(),
    haptics: createDeviceHapticService(),
    lifecycle: createDeviceAppLifecycle(),
    locale: { getDeviceLocale },
    notifications: createDeviceNotificationService(),
    purchases: createDevicePurchaseService(),
    secureStorage: createDeviceSecureStorage(),
    watchTransport: createNativeWatchTransport(),
    TimePicker: DeviceTimePicker,
    copyToClipboard: async (text) => {
      await setStringAsync(text);
    },
    createId: randomUUID,
    logError: logErrorToConsole,
    openSqlDriver: async () => (sqlDriver ??= await openDeviceSqlDriver()),
  };
}
