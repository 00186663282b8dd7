import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useColours } from '../theme/ColourSchemeContext';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

type RadioRowProps = { label: string; isSelected: boolean; onSelect: () => void };

export function RadioRow({ label, isSelected, onSelect }: RadioRowProps): ReactElement {
  const colours = useColours();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect()}>
      <RowContent label={label}>
        <Check size={22} color={isSelected ? colours.accent : 'transparent'} />
      </RowContent>
    </Touchable>
  );
}
