import { distinct, type FeedItem } from '@vanround/domain';
import { z } from 'zod';

import type { FileName } from './layouts';

export type Row = Record<string, unknown>;
export type Rows = Partial<Record<FileName, Row[]>>;

// Bodies were checked when they arrived. These name only the parts that don't fit in one cell.
const list = z.array(z.looseObject({}));
const documentBody = z.object({
  buyer: z.looseObject({}).nullable(),
  approvals: list,
  lines: list,
});
const cashBody = z.object({ settlements: list });
const taskBody = z.object({ checklist: list, removedSteps: list });

function mainRow({ body, id, userId, flags }: FeedItem): Row {
  return { ...body, userId, flags: flags.join(' '), feedId: id };
}

function documentRows(item: FeedItem): Rows {
  const { buyer, approvals, lines } = documentBody.parse(item.body);
  const document = {
    ...mainRow(item),
    buyerName: buyer?.name,
    buyerAddress: buyer?.address,
    buyerTaxId: buyer?.taxId,
    approvals: distinct(approvals.map((approval) => String(approval.kind))).join(' '),
    rejected: item.status === 'rejected',
  };
  const parent = { documentId: item.entityId, documentNumber: item.body.number };
  return {
    documents: [document],
    lines: lines.map((line, index) => ({ ...line, ...parent, position: index + 1 })),
  };
}

function cashRows(item: FeedItem): Rows {
  const { settlements } = cashBody.parse(item.body);
  const parent = { cashId: item.entityId, cashNumber: item.body.number };
  return {
    cash: [mainRow(item)],
    settlements: settlements.map((settlement) => ({ ...settlement, ...parent })),
  };
}

function taskRows(item: FeedItem): Rows {
  const { checklist, removedSteps } = taskBody.parse(item.body);
  const parent = { taskId: item.entityId, userId: item.userId };
  return {
    tasks: [mainRow(item)],
    steps: [...checklist, ...removedSteps].map((step) => ({ ...step, ...parent })),
  };
}

const ROWS_BY_KIND: Record<FeedItem['kind'], (item: FeedItem) => Rows> = {
  document: documentRows,
  cash: cashRows,
  task: taskRows,
  fiscalisation: (item) => ({ fiscalisations: [mainRow(item)] }),
};

export function rowsOf(item: FeedItem): Rows {
  return ROWS_BY_KIND[item.kind](item);
}
