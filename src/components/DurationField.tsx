import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { validateDuration } from '../domain/talk/validateDuration';
import { formatDuration } from '../domain/time/formatDuration';
import { describeFieldError } from '../i18n/describeFieldError';
import { TextField, type TextFieldProps } from './TextField';

// No numeric keyboardType on Android has a colon; `visible-password` adds a digit row to the letters.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

/** Matches the incomplete prefixes of a clock value: an empty field, `4:` and `4:3`. */
const INCOMPLETE_DURATION = /^$|^\d[\d:]*:\d?$/;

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
  error,
  ...fieldProps
}: DurationFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const result = validateDuration(value);
  const defaultError = result.ok ? null : describeFieldError(t, result.error);
  const currentError = error === undefined ? defaultError : error;
  const isIncomplete = isTyping && INCOMPLETE_DURATION.test(value);

  function handleChangeText(text: string): void {
    setIsTyping(true);
    onChangeText(text);
  }

  function handleBlur(): void {
    setIsTyping(false);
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
      error={isIncomplete ? null : currentError}
      value={value}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...fieldProps}
    />
  );
}
