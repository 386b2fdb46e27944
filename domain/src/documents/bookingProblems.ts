import { decimal, type Decimal } from '../money';
import { totalsOf, type LineAmounts, type Totals } from '../pricing/totals';
import { isCount } from './counts';
import { DOCUMENT_TYPES, type DocumentType } from './documentTypes';

interface Booking extends Totals {
  type: DocumentType;
  customerId: string | null;
  paymentMethod: string;
  lines: (LineAmounts & { qty: Decimal })[];
}

interface BookingProblem {
  path: (string | number)[];
  message: string;
}

/** What keeps an ERP from booking a document, whatever the prices and stock were that day. */
export function findBookingProblems(document: Booking): BookingProblem[] {
  return [...customerProblems(document), ...lineProblems(document), ...totalProblems(document)];
}

function customerProblems({ type, customerId, paymentMethod }: Booking): BookingProblem[] {
  const { customer, money } = DOCUMENT_TYPES[type];
  const needsOne = customer === 'listed' || (money !== 'none' && paymentMethod !== 'cash');
  if (!needsOne || customerId !== null) return [];
  return [{ path: ['customerId'], message: 'This document needs a listed customer' }];
}

function lineProblems({ type, lines }: Booking): BookingProblem[] {
  const problems: BookingProblem[] = [];
  for (const [index, line] of lines.entries()) {
    if (!isCount({ type }) && decimal(line.qty).eq(0)) {
      problems.push({ path: ['lines', index, 'qty'], message: 'Must be more than 0' });
    }
    if (!decimal(line.lineNet).plus(line.lineVat).eq(line.lineGross)) {
      problems.push({ path: ['lines', index, 'lineGross'], message: 'Must be net plus VAT' });
    }
  }
  return problems;
}

function totalProblems(document: Booking): BookingProblem[] {
  const sums = totalsOf(document.lines);
  return (['totalNet', 'totalVat', 'totalGross'] as const)
    .filter((total) => !decimal(document[total]).eq(sums[total]))
    .map((total) => ({ path: [total], message: `Must be ${sums[total]}, the sum of the lines` }));
}
