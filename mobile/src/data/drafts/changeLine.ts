import { decimal, readTypedDiscount, toQuantity, type Decimal } from '@vanround/domain';
import { eq } from 'drizzle-orm';

import type { Store } from '@/data/store';
import type { Db } from '@/db/database';

import { releasePromotionOf } from './keptPrices';
import { checkQuantity } from './quantities';
import { refuse } from './refuse';
import { readHeader, readSource } from './stored';
import { draftLines, type StoredLine } from './tables';
import type { LineRefusal } from './types';

type LineResult = { ok: true } | LineRefusal;

interface LineChange {
  qty?: Decimal;
  discountPct?: Decimal;
}

const DONE = { ok: true } as const;

async function findLine(tx: Db, lineId: string): Promise<StoredLine | undefined> {
  const [line] = await tx.select().from(draftLines).where(eq(draftLines.id, lineId));
  return line;
}

function checkDiscount(line: StoredLine, discountPct: Decimal): LineRefusal | null {
  const typed = readTypedDiscount(discountPct);
  if (!typed.ok) return refuse('badDiscount', typed.message);
  if (line.originLineId && !decimal(discountPct).eq(line.discountPct)) {
    return refuse('badDiscount', 'This line keeps the price of the original document');
  }
  return null;
}

async function applyChange(
  tx: Db,
  line: StoredLine,
  { qty = line.qty, discountPct = line.discountPct }: LineChange,
  now: Date,
): Promise<LineResult> {
  const source = line.originLineId
    ? await readSource(tx, await readHeader(tx, line.draftId))
    : null;
  const origin = source?.origins.get(line.originLineId);
  const refusal = checkQuantity(qty, line, origin) ?? checkDiscount(line, discountPct);
  if (refusal) return refusal;

  await tx
    .update(draftLines)
    .set({
      qty: toQuantity(qty),
      discountPct: toQuantity(discountPct),
      countState: line.countState && 'counted',
    })
    .where(eq(draftLines.id, line.id));
  if (!decimal(qty).eq(line.qty)) await releasePromotionOf(tx, line, now);
  return DONE;
}

async function deleteLine(tx: Db, line: StoredLine, now: Date): Promise<void> {
  await tx.delete(draftLines).where(eq(draftLines.id, line.id));
  await releasePromotionOf(tx, line, now);
}

export function changeLine(
  store: Store,
  { lineId, ...change }: LineChange & { lineId: string },
): Promise<LineResult> {
  return store.write(async (tx) => {
    const line = await findLine(tx, lineId);
    return line ? applyChange(tx, line, change, store.clock.now()) : DONE;
  });
}

/**
 * Goes by the stored quantity, so that no quick tap is lost. Reaching zero removes the line, except
 * on a count.
 */
export function stepLine(
  store: Store,
  { lineId, by }: { lineId: string; by: 1 | -1 },
): Promise<LineResult> {
  return store.write(async (tx) => {
    const line = await findLine(tx, lineId);
    if (!line) return DONE;

    const now = store.clock.now();
    const qty = decimal(line.qty).plus(by);
    if (qty.gt(0)) return applyChange(tx, line, { qty: toQuantity(qty) }, now);
    if (line.countState) return applyChange(tx, line, { qty: '0' }, now);
    await deleteLine(tx, line, now);
    return DONE;
  });
}

export async function removeLine(store: Store, lineId: string): Promise<void> {
  await store.write(async (tx) => {
    const line = await findLine(tx, lineId);
    if (line) await deleteLine(tx, line, store.clock.now());
  });
}
