import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Appearance, useColorScheme } from 'react-native';

import { ThemeProvider, THEMES } from '../components/ui/theme';
import { ToastHost } from '../components/ui/Toast';
import type { ThemePreference } from '../store/slices/preferences';
import { CrashScreen } from './CrashScreen';

interface RootLayoutProps {
  themePreference: ThemePreference;
  children: ReactNode;
}

/** Adds the theme, toasts and the error boundary. The session lives above it, so sync continues after a render error. */
export function RootLayout({ themePreference, children }: RootLayoutProps) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[themePreference === 'system' ? systemScheme : themePreference];

  // System alerts and date pickers follow the override too.
  useEffect(() => {
    Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [themePreference]);

  // The window's own background shows during screen transitions and behind the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="light" />
      <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}
