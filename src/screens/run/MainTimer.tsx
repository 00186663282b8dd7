import { observer } from 'mobx-react-lite';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useStores } from '../../components/StoresContext';
import { Touchable } from '../../components/Touchable';
import type { RunFigures } from '../../stores/run/RunFigures';
import { getTimerFontSize } from './getTimerFontSize';
import { ZonePaletteContext } from './ZonePaletteContext';

type TimerDigitsProps = { figures: RunFigures; width: number; height: number };

const TimerDigits = observer(function TimerDigits({
  figures,
  width,
  height,
}: TimerDigitsProps): ReactElement {
  const { foreground } = use(ZonePaletteContext);
  const text = figures.formatTimer(useStores().settingsStore.settings.timerDisplay);
  return (
    <Text
      role="timer"
      numberOfLines={1}
      allowFontScaling={false}
      style={[
        styles.digits,
        { color: foreground, fontSize: getTimerFontSize(text, width, height) },
      ]}
    >
      {text}
    </Text>
  );
});

/** The large number, fitted to `width` and `height`. Pressing it toggles the timer options. */
export function MainTimer({
  onPress,
  ...digitsProps
}: TimerDigitsProps & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = digitsProps;
  return (
    <Touchable
      accessibilityHint={t('run.options.hint')}
      onPress={onPress}
      style={{ width, height }}
    >
      <View
        style={[styles.lineBox, { top: -height, bottom: -height, left: -width, right: -width }]}
      >
        <TimerDigits {...digitsProps} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A line is taller than its digits, and wider with Bold Text. It overflows and is never clipped.
  lineBox: {
    position: 'absolute',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  digits: {
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    textAlign: 'center',
  },
});
