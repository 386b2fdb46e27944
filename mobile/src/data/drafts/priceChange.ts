import { byId, totalsOf, type DocumentLine } from '@vanround/domain';

import type { PriceChange } from './types';

function costsTheSame(before?: DocumentLine, after?: DocumentLine): boolean {
  return (
    before?.lineNet === after?.lineNet &&
    before?.lineGross === after?.lineGross &&
    before?.qty === after?.qty
  );
}

/** Free goods that have come or gone count as a change, though they leave the total alone. */
export function comparePrices(seen: DocumentLine[], current: DocumentLine[]): PriceChange | null {
  const before = byId(seen);
  const after = byId(current);

  const lines = [...byId([...seen, ...current]).values()]
    .filter(({ id }) => !costsTheSame(before.get(id), after.get(id)))
    .map(({ id, name, isFree }) => ({
      id,
      name: isFree ? `Free ${name}` : name,
      before: before.get(id)?.lineGross ?? '0.00',
      after: after.get(id)?.lineGross ?? '0.00',
    }));
  return lines.length > 0 ? { totalBefore: totalsOf(seen).totalGross, lines } : null;
}
