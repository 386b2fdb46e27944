import { decimal, readTypedDiscount, toQuantity, type Decimal } from '@vanround/domain';
import { eq } from 'drizzle-orm';

import type { Store } from '@/data/store';
import type { Db } from '@/db/database';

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
  return DONE;
}

export function changeLine(
  store: Store,
  { lineId, ...change }: LineChange & { lineId: string },
): Promise<LineResult> {
  return store.write(async (tx) => {
    const line = await findLine(tx, lineId);
    return line ? applyChange(tx, line, change) : DONE;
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

    const qty = decimal(line.qty).plus(by);
    if (qty.gt(0)) return applyChange(tx, line, { qty: toQuantity(qty) });
    if (line.countState) return applyChange(tx, line, { qty: '0' });
    await tx.delete(draftLines).where(eq(draftLines.id, lineId));
    return DONE;
  });
}

export async function removeLine(store: Store, lineId: string): Promise<void> {
  await store.write((tx) => tx.delete(draftLines).where(eq(draftLines.id, lineId)));
}
