import type { CalendarDate } from '../calendar';
import type { PaymentMethod, RegisteredDocument, Task } from '../contracts';
import { DOCUMENT_TYPE_NAMES, DOCUMENT_TYPES, isStanding, type DocumentType } from '../documents';
import { groupBy } from '../lists';
import { decimal, sum, toAmount, type Decimal } from '../money';
import { describeReason } from '../tasks';
import type { SettlementList } from './settlementList';

export interface ReportedTask extends Pick<
  Task,
  'id' | 'title' | 'state' | 'reason' | 'reasonDetails' | 'finishedAt'
> {
  customerName: string | null;
}

export interface ReportedDocument extends Pick<
  RegisteredDocument,
  | 'id'
  | 'number'
  | 'type'
  | 'state'
  | 'paymentMethod'
  | 'totalGross'
  | 'fiscalised'
  | 'rejectReason'
> {
  buyerName: string | null;
}

export interface DayReport {
  day: CalendarDate;
  tasks: ReportedTask[];
  documents: ReportedDocument[];
  /** From this day and earlier ones. */
  notFiscalised: ReportedDocument[];
  cash: SettlementList;
}

export interface DocumentGroup {
  type: DocumentType;
  /** Null for a type that moves no money. */
  paymentMethod: PaymentMethod | null;
  count: number;
  totalGross: Decimal;
}

/** "Corner Larder · Closed: Back on Monday" */
export function describeReportedTask(task: ReportedTask): string {
  return [task.customerName, describeReason(task)].filter(Boolean).join(' · ');
}

/** "Corner Larder · The account is on hold" */
export function describeReportedDocument({ buyerName, rejectReason }: ReportedDocument): string {
  return [buyerName, rejectReason].filter(Boolean).join(' · ');
}

/** The documents that stand, by type and payment method. */
export function groupDocuments(documents: readonly ReportedDocument[]): DocumentGroup[] {
  return DOCUMENT_TYPE_NAMES.flatMap((type) => {
    const ofType = documents.filter((document) => document.type === type && isStanding(document));
    const movesMoney = DOCUMENT_TYPES[type].money !== 'none';
    const byPayment = groupBy(ofType, (document) => (movesMoney ? document.paymentMethod : null));

    return [...byPayment].map(([paymentMethod, group]) => ({
      type,
      paymentMethod,
      count: group.length,
      totalGross: toAmount(sum(group.map((document) => document.totalGross))),
    }));
  });
}

export function isSaleOrReturn({ type }: DocumentGroup): boolean {
  return DOCUMENT_TYPES[type].money !== 'none';
}

/** Negative for returns. */
export function signedGross({ type, totalGross }: DocumentGroup): Decimal {
  return DOCUMENT_TYPES[type].money === 'refund' ? toAmount(decimal(totalGross).neg()) : totalGross;
}

export function salesLessReturns(groups: readonly DocumentGroup[]): Decimal {
  return toAmount(sum(groups.filter(isSaleOrReturn).map(signedGross)));
}
