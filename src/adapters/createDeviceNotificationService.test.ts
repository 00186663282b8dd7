import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceNotificationService } from './createDeviceNotificationService';
import { deviceModule } from './deviceModule';

jest.mock('expo', () => ({ requireNativeModule: () => ({ canScheduleExactAlarms: jest.fn() }) }));
jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 'alarm', NOTIFICATION: 'notification' },
  AndroidImportance: { HIGH: 'high' },
  AndroidNotificationPriority: { MAX: 'max' },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date', TIME_INTERVAL: 'timeInterval' },
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW_MS = 1_800_000_000_000;
const pendingRequests = new Map();

function buildNotification(overrides = {}) {
  const text = { title: 'Time is up', body: 'Pitch', channelName: 'End of talk' };
  return { ...text, delayMs: 60_000, hasSound: true, hasVibration: true, ...overrides };
}

async function scheduleRequest(overrides) {
  await createDeviceNotificationService().scheduleEndNotification(buildNotification(overrides));
  return pendingRequests.get('run-end');
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  pendingRequests.clear();
  // Scheduling takes longer than cancelling, so calls that are not queued finish out of order.
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    await new Promise((resolve) => setImmediate(resolve));
    pendingRequests.set(request.identifier, request);
  });
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    pendingRequests.delete(identifier);
  });
});

afterEach(() => jest.restoreAllMocks());

test('leaves nothing pending when a cancel follows an unfinished schedule call', async () => {
  const service = createDeviceNotificationService();

  await Promise.all([
    service.scheduleEndNotification(buildNotification()),
    service.cancelEndNotification(),
  ]);

  expect(pendingRequests.size).toBe(0);
});

test('replaces the notification that an earlier process scheduled', async () => {
  await scheduleRequest({ body: 'Pitch' });

  await scheduleRequest({ body: 'Keynote' });

  expect([...pendingRequests.values()]).toMatchObject([{ content: { body: 'Keynote' } }]);
});

test('presents nothing in the foreground', async () => {
  createDeviceNotificationService();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  await expect(handler.handleNotification()).resolves.toMatchObject({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('schedules a time-sensitive notification to the millisecond', async () => {
    expect(await scheduleRequest({ delayMs: 90_250 })).toMatchObject({
      content: { interruptionLevel: 'timeSensitive' },
      trigger: { type: 'timeInterval', seconds: 90.25 },
    });
  });

  test('keeps the interval positive when delayMs is 0', async () => {
    const { trigger } = await scheduleRequest({ delayMs: 0 });

    expect(trigger.seconds).toBe(0.5);
  });

  test.each([
    [true, true, 'time_up.wav'],
    [false, true, 'silence.wav'],
    [false, false, false],
  ])(
    'hasSound %s and hasVibration %s select sound %s',
    async (hasSound, hasVibration, expected) => {
      const { content } = await scheduleRequest({ hasSound, hasVibration });

      expect(content.sound).toBe(expected);
    },
  );
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('does not postpone the notification by the time that channel creation takes', async () => {
    Notifications.setNotificationChannelAsync.mockImplementation(async () => {
      Date.now.mockReturnValue(NOW_MS + 3000);
    });

    const { trigger } = await scheduleRequest({ delayMs: 90_250 });

    expect(trigger).toMatchObject({ type: 'date', date: NOW_MS + 90_250 });
  });

  test.each([
    ['run-end-v1-sound-true-vibration-true', true, true, 'time_up.wav'],
    ['run-end-v1-sound-true-vibration-false', true, false, 'time_up.wav'],
    ['run-end-v1-sound-false-vibration-true', false, true, null],
    ['run-end-v1-sound-false-vibration-false', false, false, null],
  ])('creates and uses channel %s', async (expectedId, hasSound, hasVibration, expectedSound) => {
    const { trigger } = await scheduleRequest({ hasSound, hasVibration });

    expect(trigger.channelId).toBe(expectedId);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      expectedId,
      expect.objectContaining({ sound: expectedSound, enableVibrate: hasVibration }),
    );
  });

  test('gives soundless content a vibration pattern', async () => {
    const { content } = await scheduleRequest({ hasSound: false, hasVibration: true });

    expect(content).toMatchObject({ sound: false, vibrate: [0, 1000, 400, 1000, 400, 1000] });
  });

  test.each([
    ['granted', { status: 'granted', canAskAgain: true }, true],
    ['denied', { status: 'granted', canAskAgain: true }, false],
    ['denied', { status: 'denied', canAskAgain: false }, true],
    ['undetermined', { status: 'denied', canAskAgain: true }, true],
  ])('reports %s for %j with exact alarms %s', async (expected, response, hasExactAlarms) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    deviceModule.canScheduleExactAlarms.mockReturnValue(hasExactAlarms);

    await expect(createDeviceNotificationService().getPermission()).resolves.toBe(expected);
  });

  test('reports denied after one refusal, although the system would ask again', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    const service = createDeviceNotificationService();

    await service.requestPermission();

    await expect(service.getPermission()).resolves.toBe('denied');
  });
});
