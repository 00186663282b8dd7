import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useColours } from '../theme/ColourSchemeContext';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const LABEL_COLOURS = { navigation: 'text', action: 'accent', destructive: 'danger' } as const;

type ListRowProps = Omit<RowContentProps, 'labelColour'> & {
  onPress: () => void;
  variant?: keyof typeof LABEL_COLOURS;
  isDisabled?: boolean;
};

export function ListRow({
  onPress,
  variant = 'navigation',
  isDisabled = false,
  children,
  ...contentProps
}: ListRowProps): ReactElement {
  const colours = useColours();
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      <RowContent {...contentProps} labelColour={LABEL_COLOURS[variant]}>
        {children}
        {variant === 'navigation' && <ChevronRight size={20} color={colours.outline} />}
      </RowContent>
    </Touchable>
  );
}
