import { use } from 'react';

import type { Colors } from '@/constants/theme';
import { ColorsContext } from '@/contexts/ColorsContext';

/** Returns the palette for the system appearance. */
export function useColors(): Colors {
  return use(ColorsContext);
}
