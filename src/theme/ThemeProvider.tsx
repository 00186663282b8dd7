import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Appearance } from '../domain/settings/Settings';
import { ColourSchemeContext } from './ColourSchemeContext';

type ThemeProviderProps = { appearance: Appearance; children: ReactNode };

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ColourSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColourSchemeContext>
  );
}
