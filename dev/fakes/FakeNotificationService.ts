import type {
  EndNotification,
  NotificationPermission,
  NotificationService,
} from '../../src/services/NotificationService';

export class FakeNotificationService implements NotificationService {
  permission: NotificationPermission = 'undetermined';
  /** The user's response to the permission prompt. */
  promptResponse: NotificationPermission = 'granted';
  scheduledNotification: EndNotification | null = null;
  hasOpenedSettings = false;

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<NotificationPermission> {
    this.permission = this.promptResponse;
    return Promise.resolve(this.permission);
  }

  openSystemSettings(): Promise<void> {
    this.hasOpenedSettings = true;
    return Promise.resolve();
  }

  scheduleEndNotification(notification: EndNotification): Promise<void> {
    this.scheduledNotification = notification;
    return Promise.resolve();
  }

  cancelEndNotification(): Promise<void> {
    this.scheduledNotification = null;
    return Promise.resolve();
  }
}
