import { DefaultTheme, type Theme } from '@react-navigation/native';
import { use } from 'react';
import { COLOURS_BY_SCHEME, type ColourScheme } from '../theme/colours';
import { ColourSchemeContext } from '../theme/ColourSchemeContext';

function createNavigationTheme(scheme: ColourScheme): Theme {
  const colours = COLOURS_BY_SCHEME[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colours.accent,
      background: colours.background,
      card: colours.background,
      text: colours.text,
      border: colours.separator,
      notification: colours.danger,
    },
  };
}

const THEMES = { light: createNavigationTheme('light'), dark: createNavigationTheme('dark') };

export function useNavigationTheme(): Theme {
  return THEMES[use(ColourSchemeContext)];
}
