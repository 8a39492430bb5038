import { StyleSheet, useColorScheme } from 'react-native';
import { create } from 'zustand';

import { darkTheme, lightTheme, type Theme } from './tokens';

export type Appearance = 'system' | 'light' | 'dark';

export const useAppearance = create<{ appearance: Appearance }>(() => ({ appearance: 'system' }));

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const { appearance } = useAppearance();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook that gives the styles for the current theme. Each theme's are built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightTheme)),
    dark: StyleSheet.create(buildStyles(darkTheme)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
