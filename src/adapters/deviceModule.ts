import { requireNativeModule } from 'expo';

/** The interface of modules/device. */
type DeviceModule = {
  /** Whole milliseconds since boot, device sleep included. */
  getMonotonicMs(): number;
  getBootId(): string | null;
  /** True at zero media volume and, on Android, in silent and vibrate mode. */
  isAudioOutputSilenced(): boolean;
  /** Creates a directory that system backups exclude, and resolves to its absolute path. */
  prepareDatabaseDirectory(): Promise<string>;
  /** Android only. */
  canScheduleExactAlarms(): boolean;
  /** Android only. Resolves to the selected index in `labels`, or `null` on cancel. */
  showListDialog(
    title: string | null,
    labels: string[],
    cancelLabel: string,
  ): Promise<number | null>;
};

export const deviceModule = requireNativeModule<DeviceModule>('SpeakerTimerDevice');
