import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Theme, THEMES } from './themes';

export const ThemeProvider = createContext(THEMES.dark);

export const useTheme = () => use(ThemeProvider);

/** Builds one style sheet for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
    light: StyleSheet.create(buildStyles(THEMES.light)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
