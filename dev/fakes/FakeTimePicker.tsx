import type { ReactElement } from 'react';
import { TextField } from '../../src/components/TextField';
import type { TimePickerProps } from '../../src/services/TimePickerProps';

/** A text field that takes `HH:mm`. */
export function FakeTimePicker({ value, onChange }: TimePickerProps): ReactElement {
  function handleChangeText(text: string): void {
    const match = /^([01]?\d|2[0-3]):([0-5]\d)$/.exec(text);
    if (match) onChange({ hour: Number(match[1]), minute: Number(match[2]) });
  }

  return (
    <TextField
      label="HH:mm"
      defaultValue={`${value.hour}:${String(value.minute).padStart(2, '0')}`}
      onChangeText={handleChangeText}
    />
  );
}
