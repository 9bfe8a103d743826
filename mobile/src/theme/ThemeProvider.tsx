import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { usePreferences } from '../store/preferences';
import { ThemeContext, THEMES } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const preference = usePreferences((state) => state.theme);
  // Setting it on Appearance also themes native UI such as the keyboard and the share sheet.
  useLayoutEffect(
    () => Appearance.setColorScheme(preference === 'system' ? 'auto' : preference),
    [preference],
  );
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
