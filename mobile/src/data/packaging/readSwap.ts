import {
  DOCUMENT_LIMITS,
  type CalendarDate,
  type Decimal,
  type PackagingSwap,
} from '@vanround/domain';
import { and, desc, eq } from 'drizzle-orm';

import { readCustomer } from '@/data/customers/reads';
import { readDraft } from '@/data/drafts/readDraft';
import { drafts } from '@/data/drafts/tables';
import type { Draft } from '@/data/drafts/types';
import { searchProducts } from '@/data/products/reads';
import type { Db } from '@/db/database';

export type SwapSide = 'packagingOut' | 'packagingIn';

export interface SwapKind extends PackagingSwap {
  packagingId: string;
  name: string;
  inVan: Decimal;
}

/** What the rep is about to issue to a customer and accept from them: up to one draft of each. */
export interface Swap {
  customerId: string;
  customerName: string;
  kinds: SwapKind[];
  /** In the order for registering: issuing first, as only that can be short of stock. */
  drafts: Draft[];
}

export async function findSwapDraftId(
  db: Db,
  customerId: string,
  side: SwapSide,
): Promise<string | undefined> {
  const [latest] = await db
    .select({ id: drafts.id })
    .from(drafts)
    .where(and(eq(drafts.customerId, customerId), eq(drafts.type, side)))
    .orderBy(desc(drafts.createdAt))
    .limit(1);
  return latest?.id;
}

function quantityOn(draft: Draft | null, packagingId: string): number {
  return Number(draft?.lines.find((line) => line.productId === packagingId)?.qty ?? 0);
}

/** Null for a customer who is not on the phone and has no draft. */
export function readSwap(db: Db, customerId: string, today: CalendarDate): Promise<Swap | null> {
  return db.together(async (tx) => {
    async function readSide(side: SwapSide) {
      const id = await findSwapDraftId(tx, customerId, side);
      return id ? readDraft(tx, id, today) : null;
    }

    const issuing = await readSide('packagingOut');
    const accepting = await readSide('packagingIn');
    const begun = [issuing, accepting].filter((draft) => draft !== null);
    const customer = await readCustomer(tx, customerId);
    if (!customer && begun.length === 0) return null;

    const listed = await searchProducts(tx, {
      query: '',
      customerId: null,
      kind: 'packaging',
      limit: DOCUMENT_LIMITS.lines,
    });
    // A kind that the office has deleted stays in sight while it is on a draft.
    const offered = [
      ...listed.map(({ terms, inVan }) => ({ ...terms, inVan })),
      ...begun.flatMap((draft) => draft.lines),
    ];
    const byKind = new Map(offered.map((kind) => [kind.productId, kind]));

    const kinds = [...byKind].map(([packagingId, { name, unitNet, inVan }]) => ({
      packagingId,
      name,
      deposit: unitNet,
      inVan,
      held: customer?.packagingBalance[packagingId] ?? 0,
      issued: quantityOn(issuing, packagingId),
      accepted: quantityOn(accepting, packagingId),
    }));
    const customerName = customer?.name ?? begun[0]?.buyer?.name ?? 'Former customer';
    return { customerId, customerName, kinds, drafts: begun };
  });
}
