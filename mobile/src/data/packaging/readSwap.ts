import { DOCUMENT_LIMITS, distinct, type Decimal, type PackagingSwap } from '@vanround/domain';
import { and, desc, eq } from 'drizzle-orm';

import { readCustomer } from '@/data/customers/reads';
import { readStoredLines } from '@/data/drafts/stored';
import { drafts, type StoredLine } from '@/data/drafts/tables';
import { readProducts, searchProducts, type OfferedProduct } from '@/data/products/reads';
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
  isBegun: boolean;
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

/** In the order for registering: issuing first, as only that can be short of stock. */
export async function findSwapDraftIds(db: Db, customerId: string): Promise<string[]> {
  return distinct([
    await findSwapDraftId(db, customerId, 'packagingOut'),
    await findSwapDraftId(db, customerId, 'packagingIn'),
  ]);
}

async function readSide(db: Db, customerId: string, side: SwapSide): Promise<StoredLine[]> {
  const draftId = await findSwapDraftId(db, customerId, side);
  return draftId ? readStoredLines(db, draftId) : [];
}

function quantityIn(lines: StoredLine[], packagingId: string): number {
  return Number(lines.find((line) => line.productId === packagingId)?.qty ?? 0);
}

/** A withdrawn kind stays in sight while the customer holds some, or it is on a draft. */
async function readKinds(db: Db, idsInUse: string[]): Promise<OfferedProduct[]> {
  const listed = await searchProducts(db, {
    query: '',
    customerId: null,
    kind: 'packaging',
    limit: DOCUMENT_LIMITS.lines,
  });
  const others = await readProducts(db, idsInUse, null, { withWithdrawn: true });
  for (const { terms } of listed) others.delete(terms.productId);
  return [...listed, ...others.values()];
}

/** Null for a customer who is not on the phone and has no draft. */
export function readSwap(db: Db, customerId: string): Promise<Swap | null> {
  return db.together(async (tx) => {
    const issuing = await readSide(tx, customerId, 'packagingOut');
    const accepting = await readSide(tx, customerId, 'packagingIn');
    const drafted = [...issuing, ...accepting];
    const customer = await readCustomer(tx, customerId);
    if (!customer && drafted.length === 0) return null;

    const idsInUse = [
      ...Object.keys(customer?.packagingBalance ?? {}),
      ...drafted.map((line) => line.productId),
    ];
    const kinds = (await readKinds(tx, idsInUse)).map(({ terms, inVan }) => ({
      packagingId: terms.productId,
      name: terms.name,
      deposit: terms.unitNet,
      inVan,
      held: customer?.packagingBalance[terms.productId] ?? 0,
      issued: quantityIn(issuing, terms.productId),
      accepted: quantityIn(accepting, terms.productId),
    }));
    const customerName = customer?.name ?? 'Former customer';
    return { customerId, customerName, kinds, isBegun: drafted.length > 0 };
  });
}
