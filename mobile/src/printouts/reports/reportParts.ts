import { decimal, toAmount, type Format, type SettlementList } from '@vanround/domain';

import { warehouseName } from '../documents/warehouseName';
import { html, type Html } from '../html';
import type { PrintContext } from '../page';
import { totals, type Pair } from '../parts';

export function repAndVan(context: PrintContext): Pair[] {
  const { user } = context.account;
  return [
    ['Rep', user.name],
    ['Van', warehouseName(context, user.warehouseId)],
  ];
}

/** Stands where a table would have had no rows. */
export function nothing(text: string): Html {
  return html`<p>${text}</p>`;
}

export function cashTotals({ money }: Format, list: SettlementList): Html {
  return totals(
    [
      ['Opening cash', money(list.openingCash)],
      ['In', money(list.cashIn)],
      ['Out', money(toAmount(decimal(list.cashOut).neg()))],
      ['With everyone else', !decimal(list.withOthers).eq(0) && money(list.withOthers)],
    ],
    ['Closing cash', money(list.closingCash)],
  );
}
