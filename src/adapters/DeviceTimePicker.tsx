import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { TimeOfDay } from '../domain/time/TimeOfDay';
import type { TimePickerProps } from '../services/TimePickerProps';
import { logErrorToConsole } from './logErrorToConsole';

/** Uses 15 January, because a daylight-saving change can remove an hour from today. */
function createDate({ hour, minute }: TimeOfDay): Date {
  return new Date(new Date().getFullYear(), 0, 15, hour, minute);
}

function getTimeOfDay(date: Date): TimeOfDay {
  return { hour: date.getHours(), minute: date.getMinutes() };
}

function IosTimePicker(props: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={createDate(props.value)}
      // An explicit locale replaces the device's 24-hour setting unless it has the `hours` keyword.
      locale={`${props.languageTag}@hours=${props.is24HourClock ? 'h23' : 'h12'}`}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(getTimeOfDay(date))}
    />
  );
}

// The library's Android component resets its dialog whenever a callback prop changes identity.
function AndroidTimePicker(props: TimePickerProps): null {
  const closePicker = useEffectEvent((selectedDate: Date | null) => {
    if (selectedDate) props.onChange(getTimeOfDay(selectedDate));
    props.onClose();
  });

  const openPicker = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: createDate(props.value),
      is24Hour: props.is24HourClock,
      onValueChange: (_event, date) => closePicker(date),
      onDismiss: () => closePicker(null),
      onError: (error) => {
        logErrorToConsole('openTimePicker', error);
        closePicker(null);
      },
    });
  });

  useEffect(() => {
    openPicker();
    return () => {
      DateTimePickerAndroid.dismiss('time').catch((error: unknown) =>
        logErrorToConsole('dismissTimePicker', error),
      );
    };
  }, []);

  return null;
}

export const DeviceTimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
