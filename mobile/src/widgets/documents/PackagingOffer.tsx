import type { RegisteredDocument } from '@vanround/domain';

import { Banner } from '@/components/Banner';
import { readPackagingOffer, startPackagingNote } from '@/data/drafts/packagingForSale';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';

import { useStartDocument } from './useStartDocument';

/** Offers the packaging note for a sale's crates and kegs, until one is issued. */
export function PackagingOffer({ sale }: { sale: RegisteredDocument }) {
  const format = useFormat();
  const start = useStartDocument(startPackagingNote);
  const offer = useRead(['packagingOffer', sale.id, sale.state], (db) =>
    readPackagingOffer(db, sale),
  ).data;
  if (!offer?.length) return null;

  return (
    <Banner
      tone="action"
      icon="boxes"
      title="Issue the packaging"
      message={offer.map(({ name, qty }) => `${format.number(qty)} × ${name}`).join(', ')}
      onPress={() => start.run(sale.id)}
    />
  );
}
