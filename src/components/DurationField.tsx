import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { validateDuration } from '../domain/talk/validateDuration';
import { formatDuration } from '../domain/time/formatDuration';
import { describeFieldError } from '../i18n/describeFieldError';
import { TextField, type TextFieldProps } from './TextField';

// No numeric keyboardType on Android has a colon; `visible-password` adds a digit row to the letters.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

type DurationFieldProps = TextFieldProps & {
  value: string;
  onChangeText: (text: string) => void;
};

/**
 * A field for a duration in any notation of `parseDuration`, rewritten as `m:ss` on blur.
 * Unless `error` is given, it shows the error of `validateDuration(value)`.
 */
export function DurationField({
  value,
  onChangeText,
  onBlur,
  ...fieldProps
}: DurationFieldProps): ReactElement {
  const { t } = useTranslation();
  const result = validateDuration(value);

  function handleBlur(): void {
    const normalizedText = result.ok ? formatDuration(result.value) : value;
    if (normalizedText !== value) onChangeText(normalizedText);
    onBlur?.();
  }

  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      keyboardType={KEYBOARD_TYPE}
      selectTextOnFocus
      error={result.ok ? null : describeFieldError(t, result.error)}
      value={value}
      onChangeText={onChangeText}
      onBlur={handleBlur}
      {...fieldProps}
    />
  );
}
