import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors } from '../utils/theme';

export const ColorSchemeContext = createContext<keyof typeof COLORS>('light');

export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}

/** Builds a style sheet for each colour scheme once, and returns a hook that picks one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
