import type { TimeOfDay } from '../domain/time/TimeOfDay';

/**
 * Props of the platform's time picker. iOS renders it inline and calls `onChange` at each change.
 * Android opens a dialog on mount, calls `onChange` on confirmation, and then calls `onClose`.
 */
export type TimePickerProps = {
  value: TimeOfDay;
  languageTag: string;
  is24HourClock: boolean;
  accessibilityLabel: string;
  onChange: (value: TimeOfDay) => void;
  onClose: () => void;
};
