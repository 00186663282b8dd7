import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { ActionSheetIOS, Alert, AppState, Platform, Vibration } from 'react-native';
import { addSilentListener } from 'react-native-volume-manager';
import { createDeviceServices } from './createDeviceServices';
import { deviceModule } from './deviceModule';

jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({
    getBootId: () => 'boot-7',
    getMonotonicMs: () => 5000,
    isAudioOutputSilenced: jest.fn(),
    showListDialog: jest.fn(),
  }),
}));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-volume-manager', () => ({
  addSilentListener: jest.fn(() => ({ remove: jest.fn() })),
}));

function describeOnPlatform(platform, defineTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}

let services;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: 0 });
  services = createDeviceServices();
});

afterEach(() => jest.useRealTimers());

test('the clock combines the native reading with wall time', () => {
  jest.setSystemTime(9000);

  expect(services.clock.getReading()).toEqual({
    monotonicMs: 5000,
    wallMs: 9000,
    bootId: 'boot-7',
  });
});

test('the lifecycle counts the inactive state as foreground', () => {
  const listener = jest.fn();
  AppState.currentState = 'active';
  services.lifecycle.addListener(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  AppState.currentState = 'inactive';
  emitChange();
  AppState.currentState = 'background';
  emitChange();

  expect(listener.mock.calls).toEqual([[false]]);
});

describe('haptics', () => {
  /** Returns the time and argument of each vibration that `pattern` causes. */
  function recordVibrations(pattern) {
    const startMs = Date.now();
    const vibrations = [];
    jest.spyOn(Vibration, 'vibrate').mockImplementation((timingsMs) => {
      vibrations.push({ offsetMs: Date.now() - startMs, timingsMs });
    });
    services.haptics.playPattern(pattern);
    jest.runAllTimers();
    return vibrations;
  }

  test('plays six different patterns', () => {
    const patterns = ['short', 'double', 'long', 'sectionEnd', 'handoff', 'timeUp'];

    const recordings = patterns.map((pattern) => JSON.stringify(recordVibrations(pattern)));

    expect(new Set(recordings).size).toBe(6);
  });

  test('does not vibrate for the pattern none', () => {
    expect(recordVibrations('none')).toEqual([]);
  });

  describeOnPlatform('ios', () => {
    test('drops the rest of a pattern that another one replaces', () => {
      services.haptics.playPattern('timeUp');
      jest.advanceTimersByTime(100);

      expect(recordVibrations('double')).toEqual([{ offsetMs: 0 }, { offsetMs: 800 }]);
    });
  });
});

describe('audio', () => {
  const player = { pause: jest.fn(), seekTo: jest.fn(), play: jest.fn() };
  const listener = jest.fn();

  beforeEach(() => {
    createAudioPlayer.mockReturnValue(player);
    deviceModule.isAudioOutputSilenced.mockReturnValue(false);
  });

  test('plays in a mode that obeys the silent switch', async () => {
    await services.audio.playTone('warning');

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: false,
      interruptionMode: 'mixWithOthers',
    });
  });

  test('rewinds one player for a repeated tone', async () => {
    await services.audio.playTone('timeUp');
    await services.audio.playTone('timeUp');

    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
    expect(player.play).toHaveBeenCalledTimes(2);
  });

  test('reports muted once when the volume reaches zero', () => {
    services.audio.addMuteStateListener(listener);
    listener.mockClear();

    deviceModule.isAudioOutputSilenced.mockReturnValue(true);
    jest.advanceTimersByTime(2000);

    expect(listener.mock.calls).toEqual([['muted']]);
  });

  test('stops polling when the listener is removed', () => {
    const removeListener = services.audio.addMuteStateListener(listener);

    removeListener();

    expect(jest.getTimerCount()).toBe(0);
  });

  describeOnPlatform('ios', () => {
    test('reports unknown before the first silent switch event', () => {
      services.audio.addMuteStateListener(listener);

      expect(listener.mock.calls).toEqual([['unknown']]);
    });

    test('reports the last silent switch event to a later listener', () => {
      const removeListener = services.audio.addMuteStateListener(jest.fn());
      const [emitSilentEvent] = addSilentListener.mock.lastCall;
      emitSilentEvent({ isMuted: true });
      removeListener();

      services.audio.addMuteStateListener(listener);

      expect(listener.mock.calls).toEqual([['muted']]);
    });
  });
});

describe('dialogs', () => {
  const confirmation = { title: 'Delete talk?', confirmLabel: 'Delete', cancelLabel: 'Cancel' };
  const actionSheet = {
    options: [{ label: 'Archive' }, { label: 'Delete', isDestructive: true }],
    cancelLabel: 'Cancel',
  };

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('the %s button resolves a confirmation to %s', async (label, expected) => {
    jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => {
      buttons.find(({ text }) => text === label).onPress();
    });

    await expect(services.dialogs.showConfirmation(confirmation)).resolves.toBe(expected);
  });

  test('dismissal resolves a confirmation to false', async () => {
    jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, _buttons, { onDismiss }) => {
      onDismiss();
    });

    await expect(services.dialogs.showConfirmation(confirmation)).resolves.toBe(false);
  });

  describeOnPlatform('ios', () => {
    test.each([
      ['Archive', 0],
      ['Cancel', null],
    ])('the %s button resolves an action sheet to %s', async (label, expected) => {
      jest
        .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
        .mockImplementation(({ options }, selectIndex) => selectIndex(options.indexOf(label)));

      await expect(services.dialogs.showActionSheet(actionSheet)).resolves.toBe(expected);
    });
  });

  describeOnPlatform('android', () => {
    test('shows an action sheet as a list dialog', async () => {
      deviceModule.showListDialog.mockResolvedValue(1);

      await expect(services.dialogs.showActionSheet(actionSheet)).resolves.toBe(1);

      expect(deviceModule.showListDialog).toHaveBeenCalledWith(
        null,
        ['Archive', 'Delete'],
        'Cancel',
      );
    });
  });
});

// The jest-expo preset provides an in-memory expo-file-system.
describe('files', () => {
  function createCachedFile(directoryName, fileName, text) {
    const file = new File(Paths.cache, directoryName, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    return file;
  }

  function getSharedFile() {
    const [uri] = shareAsync.mock.lastCall;
    return new File(uri);
  }

  beforeEach(() => {
    getLocales.mockReturnValue([{ regionCode: 'DE' }]);
    printToFileAsync.mockImplementation(async () => createCachedFile('Print', '1.pdf', '%PDF'));
  });

  test('resolves to null when the user cancels the picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await expect(services.files.pickFile()).resolves.toBeNull();
  });

  test('measures a picked file whose provider reports no size', async () => {
    const { uri } = createCachedFile('DocumentPicker', '1.md', '# Pitch');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'pitch.md', uri }] });

    await expect(services.files.pickFile()).resolves.toMatchObject({ sizeBytes: 7 });
  });

  test('replaces an earlier export of the same name', async () => {
    services.files.createExportFile('runs.csv', 'text/csv').appendText('old');
    const exportFile = services.files.createExportFile('runs.csv', 'text/csv');

    exportFile.appendText('section\n');
    exportFile.appendText('Demo\n');
    await exportFile.openShareSheet();

    expect(getSharedFile().textSync()).toBe('section\nDemo\n');
  });

  test('shares a PDF under fileName, also when that file exists', async () => {
    await services.files.sharePdf('Pitch.pdf', '<p>First run</p>');

    await services.files.sharePdf('Pitch.pdf', '<p>Second run</p>');

    expect(getSharedFile()).toMatchObject({ name: 'Pitch.pdf', exists: true });
  });

  test.each([
    ['DE', { width: 595, height: 842 }],
    ['US', { width: 612, height: 792 }],
  ])('prints on the paper size of region %s', async (regionCode, expectedSize) => {
    getLocales.mockReturnValue([{ regionCode }]);

    await services.files.sharePdf('Pitch.pdf', '<p>Run</p>');

    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining(expectedSize));
  });

  test.each(['Exports', 'DocumentPicker', 'Print'])('deletes the %s cache', (directoryName) => {
    const file = createCachedFile(directoryName, 'backup.json', '{}');

    services.files.deleteCachedFiles();

    expect(file.exists).toBe(false);
  });
});

describe('TimePicker', () => {
  const props = {
    value: { hour: 14, minute: 30 },
    languageTag: 'en',
    is24HourClock: true,
    accessibilityLabel: 'Finish by',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  const selectedDate = new Date(1970, 0, 15, 0, 5);

  describeOnPlatform('ios', () => {
    test('reports the selected local time', () => {
      render(<services.TimePicker {...props} />);

      fireEvent(screen.getByLabelText('Finish by'), 'valueChange', {}, selectedDate);

      expect(props.onChange).toHaveBeenCalledWith({ hour: 0, minute: 5 });
    });
  });

  describeOnPlatform('android', () => {
    test('reports the confirmed local time and closes', () => {
      render(<services.TimePicker {...props} />);
      const [dialog] = DateTimePickerAndroid.open.mock.lastCall;

      dialog.onValueChange({}, selectedDate);

      expect(props.onChange).toHaveBeenCalledWith({ hour: 0, minute: 5 });
      expect(props.onClose).toHaveBeenCalledTimes(1);
    });

    test('does not reopen the dialog when a callback prop changes', () => {
      render(<services.TimePicker {...props} />);

      screen.rerender(<services.TimePicker {...props} onChange={jest.fn()} />);

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });
  });
});
