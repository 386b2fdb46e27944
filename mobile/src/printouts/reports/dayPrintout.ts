import {
  describeReportedDocument,
  describeReportedTask,
  DOCUMENT_TYPES,
  groupDocuments,
  hasPrices,
  isSaleOrReturn,
  isStanding,
  PAYMENT_METHOD_LABELS,
  salesLessReturns,
  signedGross,
  tallyTasks,
  TASK_STATE_LABELS,
  type DayReport,
  type DocumentGroup,
  type ReportedDocument,
  type ReportedTask,
} from '@vanround/domain';

import type { Content } from '../html';
import { page, type PrintContext, type Printout } from '../page';
import { facts, section, signatures, together, totals, withDetail } from '../parts';
import { table, type Column } from '../table';
import { cashTotals, nothing, repAndVan } from './reportParts';

function taskOutcomes({ format, paper }: PrintContext, tasks: ReportedTask[]): Content {
  if (tasks.length === 0) return nothing('No tasks were planned.');

  const columns: Column<ReportedTask>[] = [
    { heading: 'Task', cell: (task) => withDetail(task.title, describeReportedTask(task)) },
    { heading: 'Outcome', isNumber: true, cell: (task) => TASK_STATE_LABELS[task.state] },
    {
      heading: 'Time',
      isNumber: true,
      isA4Only: true,
      cell: (task) => task.finishedAt && format.time(task.finishedAt),
    },
  ];
  return table(paper, columns, tasks);
}

function nameOf({ type, paymentMethod }: DocumentGroup): string {
  const { label } = DOCUMENT_TYPES[type];
  return paymentMethod ? `${label} · ${PAYMENT_METHOD_LABELS[paymentMethod]}` : label;
}

function grouped({ format, paper }: PrintContext, groups: DocumentGroup[]): Content {
  const columns: Column<DocumentGroup>[] = [
    { heading: 'Type', cell: nameOf },
    { heading: 'Count', isNumber: true, cell: (group) => format.number(group.count) },
    {
      heading: 'Gross',
      isNumber: true,
      cell: (group) => hasPrices(group) && format.money(signedGross(group)),
    },
  ];
  return table(paper, columns, groups);
}

function salesTotals(context: PrintContext, groups: DocumentGroup[]): Content {
  if (groups.length === 0) return nothing('Nothing was sold.');

  return [
    grouped(context, groups),
    totals([], ['Sales less returns', context.format.money(salesLessReturns(groups))]),
  ];
}

function listed({ format, paper }: PrintContext, documents: ReportedDocument[]): Content {
  const columns: Column<ReportedDocument>[] = [
    {
      heading: 'Document',
      cell: (document) => withDetail(document.number, describeReportedDocument(document)),
    },
    {
      heading: 'Gross',
      isNumber: true,
      cell: (document) => hasPrices(document) && format.money(document.totalGross),
    },
  ];
  return documents.length > 0 ? table(paper, columns, documents) : nothing('None.');
}

export function dayPrintout(
  context: PrintContext,
  { day, tasks, documents, notFiscalised, cash }: DayReport,
): Printout {
  const tally = tallyTasks(tasks);
  const groups = groupDocuments(documents);
  const others = groups.filter((group) => !isSaleOrReturn(group));
  const rejected = documents.filter((document) => !isStanding(document));

  return page(context, {
    title: 'Day report',
    reference: context.format.fullDate(day),
    body: [
      facts([
        ...repAndVan(context),
        ['Tasks done', `${tally.done} of ${tally.all}`],
        ['Not done', String(tally.notDone)],
      ]),
      section('Tasks', taskOutcomes(context, tasks)),
      section('Sales', salesTotals(context, groups.filter(isSaleOrReturn))),
      others.length > 0 && section('Other documents', grouped(context, others)),
      rejected.length > 0 && section('Rejected, and not counted', listed(context, rejected)),
      section('Receipts not yet fiscalised', listed(context, notFiscalised)),
      together([
        section('Cash', cashTotals(context.format, cash)),
        signatures('Rep', 'Checked by'),
      ]),
    ],
  });
}
