import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useColours } from '../theme/ColourSchemeContext';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type SwitchRowProps = RowContentProps & {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the touch target and the one accessibility element. */
export function SwitchRow({
  isChecked,
  onChange,
  isDisabled = false,
  children,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const colours = useColours();
  return (
    <Touchable
      role="switch"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
    >
      <RowContent {...contentProps}>
        {children}
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isChecked}
            thumbColor={colours.switchThumb}
            trackColor={{ false: colours.outline, true: colours.accent }}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
