import { use } from 'react';

import { darkColors, lightColors, type Colors } from '@/theme/colors';
import { IsDarkContext } from '@/theme/SchemeProvider';

export function useColors(): Colors {
  return use(IsDarkContext) ? darkColors : lightColors;
}
