export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type EndNotification = {
  delayMs: number;
  title: string;
  body: string;
  /** The name that Android's settings show for this combination of sound and vibration. */
  channelName: string;
  hasSound: boolean;
  hasVibration: boolean;
};

export interface NotificationService {
  /** On Android, `granted` also requires the exact-alarm permission. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Replaces the pending end notification. It is not presented while the app is in the foreground. */
  scheduleEndNotification(notification: EndNotification): Promise<void>;
  /** Also cancels one that an earlier process scheduled. */
  cancelEndNotification(): Promise<void>;
}
