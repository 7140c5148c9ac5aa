import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferences } from '@/features/settings/preferences';
import { useServices } from '@/services/ServicesContext';
import { palettes, ThemeContext, type ColorScheme } from '@/theme';

function useSystemScheme(): ColorScheme {
  return useColorScheme() === 'light' ? 'light' : 'dark';
}

/** Applies the chosen appearance to the components, the navigator and the system's own parts. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { systemUi } = useServices();
  const { appearance } = usePreferences();
  const systemScheme = useSystemScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const background = palettes[scheme].screen;
  const navigationTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    systemUi.setColorScheme(appearance === 'system' ? null : appearance);
  }, [appearance, systemUi]);
  useEffect(() => {
    systemUi.setBackgroundColor(background);
  }, [background, systemUi]);

  return (
    <ThemeContext value={scheme}>
      <ThemeProvider
        value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}
      >
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </ThemeContext>
  );
}
