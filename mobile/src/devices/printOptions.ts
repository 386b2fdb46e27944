import type { FilePrintOptions } from 'expo-print';

import type { Printout } from '@/printouts/page';
import { PAPERS } from '@/printouts/paper';

export function printOptionsOf({ html, paper }: Printout): FilePrintOptions {
  const { width, height, margin } = PAPERS[paper];
  return {
    html,
    width,
    height,
    // Only iOS reads these. Android takes the margins from the page's own styles.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise print at the phone's text size.
    textZoom: 100,
  };
}
