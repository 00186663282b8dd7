import { createContext, use } from 'react';
import { COLOURS_BY_SCHEME, type Colours, type ColourScheme } from './colours';

export const ColourSchemeContext = createContext<ColourScheme>('light');

export function useColours(): Colours {
  return COLOURS_BY_SCHEME[use(ColourSchemeContext)];
}
