import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { useColours } from '../theme/ColourSchemeContext';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { AppText, TEXT_STYLES } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  /** Shown below the field, in place of `hint`, and announced. */
  error?: string | null;
  hint?: string;
  onBlur?: () => void;
};

export function TextField({
  label,
  error,
  hint,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const labelId = useId();
  const colours = useColours();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const supportingText = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText
        id={labelId}
        aria-hidden={Platform.OS === 'ios'}
        variant="caption"
        colour="textSecondary"
      >
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        // TalkBack ignores aria-label on a field that has a value.
        aria-labelledby={labelId}
        disableFullscreenUI
        inputAccessoryViewButtonLabel={t('common.done')}
        placeholderTextColor={colours.textSecondary}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          TEXT_STYLES.body,
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {supportingText !== undefined && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          colour={error ? 'danger' : 'textSecondary'}
        >
          {supportingText}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  field: { gap: SPACING.xs },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colours.surfaceMuted,
    borderRadius: RADIUS.field,
    backgroundColor: colours.surfaceMuted,
    color: colours.text,
  },
  multiline: { minHeight: 2 * MIN_TOUCH_SIZE, textAlignVertical: 'top' },
  focused: { borderColor: colours.accent },
  invalid: { borderColor: colours.danger },
}));
