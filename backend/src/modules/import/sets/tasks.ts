import { groupBy, idsOf } from '@vanround/domain';
import { and, eq, not } from 'drizzle-orm';

import type { Scope } from '../../companies/company';
import { plans } from '../../plans/tables';
import { agreedValues, type ImportItem, type ImportSet, type Row } from './importSet';

/** The column for each field of a plan. */
const PLAN_COLUMNS: Record<string, string> = {
  id: 'planId',
  name: 'planName',
  note: 'planNote',
  startDate: 'planStartDate',
  endDate: 'planEndDate',
};

const REQUIRED_MARK = /\s*\*$/;

function stepFrom(text: string) {
  return { label: text.replace(REQUIRED_MARK, ''), required: REQUIRED_MARK.test(text) };
}

function taskFrom({ row, values: { steps, ...values } }: Row): ImportItem {
  return {
    values: Array.isArray(steps) ? { ...values, checklist: steps.map(stepFrom) } : values,
    cellAt: ([field]) => ({ row, field: field === 'checklist' ? 'steps' : String(field) }),
  };
}

/** A new plan belongs to the rep of its first task, and unless told otherwise spans its tasks. */
function planFrom(rows: [Row, ...Row[]], isNew: boolean) {
  const [first] = rows;
  const { values, problems } = agreedValues(rows, Object.values(PLAN_COLUMNS));
  const dueDates = isNew ? rows.flatMap((row) => row.values.dueDate ?? []).sort() : [];

  const columns = values.planStartDate ? PLAN_COLUMNS : { ...PLAN_COLUMNS, startDate: 'dueDate' };
  const item: ImportItem = {
    values: {
      id: values.planId,
      userId: first.values.userId,
      name: values.planName ?? undefined,
      note: values.planNote === null ? '' : values.planNote,
      startDate: values.planStartDate ?? dueDates.at(0),
      endDate: values.planEndDate ?? dueDates.at(-1),
    },
    cellAt: ([field]) => ({ row: first.row, field: columns[String(field)] ?? String(field) }),
  };
  return { item, problems };
}

async function readPlanIds({ db, companyId }: Scope): Promise<Set<unknown>> {
  const rows = await db
    .select({ id: plans.id })
    .from(plans)
    .where(and(eq(plans.companyId, companyId), not(plans.deleted)));
  return new Set(idsOf(rows));
}

function describesPlan({ values }: Row): boolean {
  return Object.values(PLAN_COLUMNS).some(
    (column) => column !== 'planId' && values[column] != null,
  );
}

export const tasks: ImportSet = {
  fields: {
    id: { kind: 'id', required: true, unique: true },
    userId: { kind: 'id' },
    title: { kind: 'text' },
    dueDate: { kind: 'date' },
    customerId: { kind: 'id' },
    instructions: { kind: 'text', blank: '' },
    steps: { kind: 'textList' },
    position: { kind: 'integer' },
    planId: { kind: 'id' },
    planName: { kind: 'text' },
    planNote: { kind: 'text' },
    planStartDate: { kind: 'date' },
    planEndDate: { kind: 'date' },
  },
  async assemble(rows, scope) {
    const storedIds = await readPlanIds(scope);
    const made = [...groupBy(rows, (row) => row.values.planId)]
      .filter(([planId, group]) => planId != null && group.some(describesPlan))
      .map(([planId, group]) => planFrom(group, !storedIds.has(planId)));
    const withoutPlanId = rows
      .filter((row) => describesPlan(row) && row.values.planId == null)
      .map(({ row }) => ({
        row,
        field: 'planId',
        message: 'A row that describes a plan needs its id',
      }));

    return {
      batches: [
        { set: 'plans', label: 'Plans', items: made.map(({ item }) => item) },
        { set: 'tasks', label: 'Tasks', items: rows.map(taskFrom) },
      ],
      problems: [...withoutPlanId, ...made.flatMap(({ problems }) => problems)],
    };
  },
};
