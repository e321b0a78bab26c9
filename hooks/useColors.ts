import { useColorScheme } from 'react-native';

import { type Colors, palettes } from '@/constants/theme';

/** Returns the palette for the system appearance. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
