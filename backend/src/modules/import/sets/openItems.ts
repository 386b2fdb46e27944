import { groupBy, idsOf } from '@vanround/domain';
import { and, eq, gt, not } from 'drizzle-orm';

import type { Scope } from '../../companies/company';
import { customers } from '../../customers/tables';
import { figures } from '../../figures/tables';
import {
  findRepeats,
  itemFromRows,
  withoutBadRows,
  type CellProblem,
  type ImportSet,
  type Row,
} from './importSet';

const idOf = ({ values }: Row) => values.id ?? values.number;
const keyOf = (row: Row) => [row.values.customerId, idOf(row)];

function customerFrom(rows: [Row, ...Row[]]) {
  const openItems = rows.map((row) => ({ ...row.values, id: idOf(row) }));
  return itemFromRows(
    rows,
    { id: rows[0].values.customerId, openItems },
    { keyField: 'customerId', listField: 'openItems' },
  );
}

function findStrangers(rows: Row[], knownIds: Set<unknown>): CellProblem[] {
  return rows
    .filter(({ values }) => !knownIds.has(values.customerId))
    .map(({ row, values }) => ({
      row,
      field: 'customerId',
      message: `There is no customer "${values.customerId}". Import the customers first`,
    }));
}

function readCustomers({ db, companyId }: Scope) {
  const isOwedByThem = and(
    eq(figures.companyId, companyId),
    eq(figures.figure, 'openItem'),
    eq(figures.ownerId, customers.id),
    gt(figures.value, '0'),
  );
  return db
    .selectDistinct({ id: customers.id, debtorId: figures.ownerId })
    .from(customers)
    .leftJoin(figures, isOwedByThem)
    .where(and(eq(customers.companyId, companyId), not(customers.deleted)));
}

function describeAbsent(ids: string[]): string {
  return (
    `The file lacks ${ids.length} of the customers with open items, such as "${ids[0]}". ` +
    'Give --absent paid if it lists everything that is owed, or --absent keep if it is only a part.'
  );
}

/** For each customer in it, the file lists all that they still owe. */
export const openItems: ImportSet = {
  fields: {
    customerId: { kind: 'id', required: true },
    number: { kind: 'id', required: true },
    dueDate: { kind: 'date', required: true },
    amount: { kind: 'number', required: true },
    id: { kind: 'id' },
  },
  figureField: 'amount',
  async assemble(rows, scope, absent) {
    const known = await readCustomers(scope);
    const problems = [
      ...findStrangers(rows, new Set(idsOf(known))),
      ...findRepeats(rows, keyOf, 'number', 'Remove one, or give each an id of its own'),
    ];

    const byCustomer = groupBy(withoutBadRows(rows, problems), (row) => row.values.customerId);
    const absentIds = idsOf(known.filter(({ id, debtorId }) => debtorId && !byCustomer.has(id)));
    const paidUp =
      absent === 'paid' ? absentIds.map((id) => ({ values: { id, openItems: [] } })) : [];

    return {
      batches: [
        {
          set: 'customers',
          label: 'Customers with open items',
          items: [...byCustomer.values()].map(customerFrom),
        },
        {
          set: 'customers',
          label: 'Customers no longer in the file, and so paid up',
          items: paidUp,
        },
      ],
      problems,
      doubt: !absent && absentIds.length > 0 ? describeAbsent(absentIds) : undefined,
    };
  },
};
