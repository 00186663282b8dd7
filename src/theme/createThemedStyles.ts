import { use } from 'react';
import { StyleSheet } from 'react-native';
import { COLOURS_BY_SCHEME, type Colours } from './colours';
import { ColourSchemeContext } from './ColourSchemeContext';

/** Builds one style sheet per colour scheme, and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colours: Colours) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(getStyles(COLOURS_BY_SCHEME.light)),
    dark: StyleSheet.create(getStyles(COLOURS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColourSchemeContext)];
  };
}
