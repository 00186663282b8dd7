import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Colours } from '../theme/colours';
import { useColours } from '../theme/ColourSchemeContext';
import type { IconComponent } from './IconComponent';
import { Touchable } from './Touchable';

type IconButtonProps = {
  Icon: IconComponent;
  label: string;
  onPress: () => void;
  colour?: keyof Colours;
  isDisabled?: boolean;
};

export function IconButton({
  Icon,
  label,
  onPress,
  colour = 'accent',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colours = useColours();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon size={24} color={colours[colour]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
