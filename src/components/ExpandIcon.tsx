import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useColours } from '../theme/ColourSchemeContext';

export function ExpandIcon({ isExpanded }: { isExpanded: boolean }): ReactElement {
  const colours = useColours();
  const Icon = isExpanded ? ChevronUp : ChevronDown;
  return <Icon size={20} color={colours.outline} />;
}
