import type { DocumentType } from '@vanround/domain';

import type { Paper } from './papers';

// This file is the simulation's second opinion, so it shares no rule and no arithmetic with domain/.

/** Figures in thousandths, under names such as `stock van-1 coffee`. */
export type Tally = Map<string, number>;

const EFFECTS: Record<DocumentType, { van?: 1 | -1 | 'set'; money?: 1 | -1; held?: 1 | -1 }> = {
  order: {},
  invoice: { van: -1, money: 1 },
  receipt: { van: -1, money: 1 },
  delivery: { van: -1, money: 1 },
  return: { van: 1, money: -1 },
  packagingOut: { van: -1, held: 1 },
  packagingIn: { van: 1, held: -1 },
  stockCount: { van: 'set' },
  requirement: {},
  goodsReceipt: { van: 1 },
  goodsIssue: { van: -1 },
};

export function add(tally: Tally, name: string, value: string | number, sign = 1): void {
  tally.set(name, (tally.get(name) ?? 0) + sign * Math.round(Number(value) * 1000));
}

export function figure(tally: Tally, name: string): number {
  return (tally.get(name) ?? 0) / 1000;
}

export function book(tally: Tally, rep: { id: string; vanId: string }, paper: Paper): void {
  if (paper.kind === 'cash') {
    const sign = paper.direction === 'in' ? 1 : -1;
    add(tally, `cash ${rep.id}`, paper.amount, sign);
    if (paper.customerId) add(tally, `balance ${paper.customerId}`, paper.amount, -sign);
  }
  if (paper.kind !== 'document') return;

  const { van = 0, money = 0, held = 0 } = EFFECTS[paper.type];
  const purse = paper.paymentMethod === 'cash' ? `cash ${rep.id}` : `balance ${paper.customerId}`;
  add(tally, purse, paper.totalGross, money);
  for (const { productId, qty } of paper.lines) {
    const stock = `stock ${rep.vanId} ${productId}`;
    if (van === 'set') tally.delete(stock);
    if (!paper.alreadyCounted.includes(productId)) add(tally, stock, qty, van === 'set' ? 1 : van);
    add(tally, `held ${paper.customerId} ${productId}`, qty, held);
  }
}
