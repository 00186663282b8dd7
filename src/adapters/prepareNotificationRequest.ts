import {
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationPriority,
  type NotificationRequestInput,
  SchedulableTriggerInputTypes,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { EndNotification } from '../services/NotificationService';
import { ANDROID_VIBRATION_TIMINGS_MS } from './vibrationPatterns';

// app.config.ts copies both files into the native projects.
const TIME_UP_SOUND = 'time_up.wav';
const SILENT_SOUND = 'silence.wav';

// iOS rejects a trigger that is not in the future, and Android discards it.
const MIN_DELAY_MS = 500;

async function createAndroidChannel(notification: EndNotification): Promise<string> {
  const { channelName, hasSound, hasVibration } = notification;
  // Android freezes a channel's sound and vibration at creation: to change them, raise the version.
  const channelId = `run-end-v1-sound-${hasSound}-vibration-${hasVibration}`;
  await setNotificationChannelAsync(channelId, {
    name: channelName,
    importance: AndroidImportance.HIGH,
    showBadge: false,
    sound: hasSound ? TIME_UP_SOUND : null,
    // Alarm usage passes Do Not Disturb, but with a sound it would also ring on a silenced phone.
    audioAttributes: { usage: hasSound ? AndroidAudioUsage.NOTIFICATION : AndroidAudioUsage.ALARM },
    enableVibrate: hasVibration,
    vibrationPattern: hasVibration ? ANDROID_VIBRATION_TIMINGS_MS.timeUp : null,
  });
  return channelId;
}

async function prepareAndroidRequest(
  notification: EndNotification,
  deliveryWallMs: number,
): Promise<NotificationRequestInput> {
  const { title, body, hasSound, hasVibration } = notification;
  const channelId = await createAndroidChannel(notification);
  return {
    // expo-notifications silences content without `sound` and `vibrate`, whatever its channel.
    content: {
      title,
      body,
      priority: AndroidNotificationPriority.MAX,
      sound: hasSound ? TIME_UP_SOUND : false,
      ...(hasVibration && { vibrate: ANDROID_VIBRATION_TIMINGS_MS.timeUp }),
    },
    // An Android interval trigger drops fractions of a second.
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: Math.max(deliveryWallMs, Date.now() + MIN_DELAY_MS),
      channelId,
    },
  };
}

/** iOS vibrates only for a notification that has a sound, so vibration alone needs a silent file. */
function getIosSound({ hasSound, hasVibration }: EndNotification): string | false {
  if (hasSound) return TIME_UP_SOUND;
  return hasVibration ? SILENT_SOUND : false;
}

function createIosRequest(
  notification: EndNotification,
  deliveryWallMs: number,
): NotificationRequestInput {
  const { title, body } = notification;
  return {
    content: { title, body, sound: getIosSound(notification), interruptionLevel: 'timeSensitive' },
    // An iOS date trigger drops fractions of a second.
    trigger: {
      type: SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: Math.max(deliveryWallMs - Date.now(), MIN_DELAY_MS) / 1000,
    },
  };
}

/** On Android, this also creates the channel that the request names. */
export async function prepareNotificationRequest(
  notification: EndNotification,
  deliveryWallMs: number,
): Promise<NotificationRequestInput> {
  return Platform.OS === 'android'
    ? prepareAndroidRequest(notification, deliveryWallMs)
    : createIosRequest(notification, deliveryWallMs);
}
