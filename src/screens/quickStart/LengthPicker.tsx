import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AppText, TEXT_STYLES } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { IconButton } from '../../components/IconButton';
import {
  MAX_QUICK_START_MINUTES,
  MIN_QUICK_START_MINUTES,
  parseQuickStartLength,
} from '../../domain/run/createQuickStart';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

const PRESET_MINUTES = [3, 7, 15, 25, 30, 45, 60, 90];

type LengthPickerProps = { text: string; onChangeText: (text: string) => void };

export function LengthPicker({ text, onChangeText }: LengthPickerProps): ReactElement {
  const { t } = useTranslation();
  const labelId = useId();
  const styles = useStyles();
  const targetSec = parseQuickStartLength(text);
  const minutes = (targetSec ?? 0) / 60;
  const setMinutes = (value: number): void => onChangeText(String(value));
  return (
    <Card>
      <View style={styles.stepper}>
        <IconButton
          Icon={Minus}
          label={t('run.options.subtractMinute')}
          isDisabled={minutes <= MIN_QUICK_START_MINUTES}
          onPress={() => setMinutes(Math.ceil(minutes) - 1)}
        />
        <TextInput
          aria-label={t('quickStart.minutesLabel')}
          aria-labelledby={labelId}
          value={text}
          onChangeText={onChangeText}
          keyboardType="number-pad"
          returnKeyType="done"
          inputAccessoryViewButtonLabel={t('common.done')}
          disableFullscreenUI
          selectTextOnFocus
          allowFontScaling={false}
          style={[TEXT_STYLES.display, styles.input]}
        />
        <IconButton
          Icon={Plus}
          label={t('run.options.addMinute')}
          isDisabled={minutes >= MAX_QUICK_START_MINUTES}
          onPress={() => setMinutes(Math.floor(minutes) + 1)}
        />
      </View>
      {targetSec === null ? (
        <AppText role="alert" colour="danger" style={styles.caption}>
          {t('quickStart.lengthError', {
            min: MIN_QUICK_START_MINUTES,
            max: MAX_QUICK_START_MINUTES,
          })}
        </AppText>
      ) : (
        <AppText id={labelId} colour="textSecondary" style={styles.caption}>
          {t('quickStart.minutesLabel')}
        </AppText>
      )}
      <ChoiceGroup
        accessibilityLabel={t('quickStart.targetKinds.length')}
        options={PRESET_MINUTES.map((value) => ({
          value,
          label: t('quickStart.minutes', { minutes: value }),
        }))}
        value={minutes}
        onChange={setMinutes}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  stepper: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md },
  input: {
    width: 132,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colours.surfaceMuted,
    color: colours.text,
    textAlign: 'center',
  },
  caption: { textAlign: 'center' },
}));
