import { createContext } from 'react';

import { palettes } from '@/constants/theme';

export const ColorsContext = createContext(palettes.light);
