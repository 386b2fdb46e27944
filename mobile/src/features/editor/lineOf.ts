import type { Draft, PricedLine } from '@/data/drafts/types';

/** The line that the rep added for a product, as opposed to a promotion's free goods. */
export function lineOf(draft: Draft, productId: string): PricedLine | undefined {
  return draft.lines.find((line) => line.productId === productId && line.isEditable);
}
