import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createSerialQueue } from '../domain/createSerialQueue';
import type { NotificationPermission, NotificationService } from '../services/NotificationService';
import { deviceModule } from './deviceModule';
import { prepareNotificationRequest } from './prepareNotificationRequest';

// Scheduling under a pending identifier replaces that notification, also across processes.
const END_NOTIFICATION_ID = 'run-end';

const FOREGROUND_BEHAVIOUR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

export function createDeviceNotificationService(): NotificationService {
  const enqueueTask = createSerialQueue();
  let hasRequestedPermission = false;

  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOUR),
  });

  async function getPermission(): Promise<NotificationPermission> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) {
      // Without exact alarms, expo-notifications sets an alarm that can be an hour late.
      return Platform.OS === 'ios' || deviceModule.canScheduleExactAlarms() ? 'granted' : 'denied';
    }
    // Android reports `denied` with canAskAgain both before the first prompt and after one refusal.
    return canAskAgain && !hasRequestedPermission ? 'undetermined' : 'denied';
  }

  return {
    getPermission,
    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      hasRequestedPermission = true;
      return getPermission();
    },
    openSystemSettings: () => Linking.openSettings(),
    scheduleEndNotification(notification) {
      // Read before queueing, so that time in the queue does not postpone the notification.
      const deliveryWallMs = Date.now() + notification.delayMs;
      return enqueueTask(async () => {
        const request = await prepareNotificationRequest(notification, deliveryWallMs);
        await Notifications.scheduleNotificationAsync({
          ...request,
          identifier: END_NOTIFICATION_ID,
        });
      });
    },
    cancelEndNotification: () =>
      enqueueTask(() => Notifications.cancelScheduledNotificationAsync(END_NOTIFICATION_ID)),
  };
}
