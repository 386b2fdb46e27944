import { differenceOf } from '@vanround/domain';

import type { PricedLine } from '@/data/drafts/types';

/** A line that has to be counted again is among the uncounted. */
export function countProgress(all: PricedLine[]) {
  const counted = all.filter((line) => line.countState === 'counted');
  return {
    all,
    counted,
    uncounted: all.filter((line) => line.countState !== 'counted'),
    differing: counted.filter((line) => differenceOf(line) !== '0'),
  };
}
