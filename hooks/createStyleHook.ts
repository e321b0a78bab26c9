import { StyleSheet } from 'react-native';

import { type Colors, palettes } from '@/constants/theme';

import { useColors } from './useColors';

/** Builds a style sheet once per palette and returns the hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(palettes.light));
  const darkStyles = StyleSheet.create(createStyles(palettes.dark));
  return function useStyles() {
    return useColors() === palettes.dark ? darkStyles : lightStyles;
  };
}
