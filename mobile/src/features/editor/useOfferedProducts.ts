import { takesWithdrawn } from '@vanround/domain';
import { useState } from 'react';

import { readBoughtLast } from '@/data/documents/reads';
import { productKindOf } from '@/data/drafts/quotes';
import type { Draft } from '@/data/drafts/types';
import { readProducts, searchProducts, type OfferedProduct } from '@/data/products/reads';
import type { Db } from '@/db/database';
import { usePaging } from '@/hooks/usePaging';
import { useRead } from '@/hooks/useRead';

async function readUsualProducts(db: Db, customerId: string): Promise<OfferedProduct[]> {
  const ids = await readBoughtLast(db, customerId);
  const products = await readProducts(db, ids, customerId);
  return ids.flatMap((id) => products.get(id) ?? []);
}

/** The product search. Until the rep types, what the customer bought last comes first. */
export function useOfferedProducts({ type, customerId }: Draft) {
  const kind = productKindOf({ type });
  const withWithdrawn = takesWithdrawn({ type });
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const { limit, readPast } = usePaging(query);

  const read = useRead(['offeredProducts', query, customerId, type, limit], async (db) => {
    const usual =
      customerId && kind === 'goods' && !query ? await readUsualProducts(db, customerId) : [];
    const usualIds = new Set(usual.map((product) => product.terms.productId));
    const matches = await searchProducts(db, { query, customerId, kind, withWithdrawn, limit });
    const others = matches.filter((product) => !usualIds.has(product.terms.productId));
    return { query, usual, others, rowsRead: matches.length };
  });

  return { typed, setTyped, read, showMore: () => readPast(read.data?.rowsRead) };
}
