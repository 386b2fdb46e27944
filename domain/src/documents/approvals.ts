import type { Approval, RegisteredDocument } from '../contracts';
import { decimal, type Decimal } from '../money';
import { isBelowMargin, unitPriceOf, type MarginRule } from '../pricing';
import { DOCUMENT_TYPES } from './documentTypes';
import { creditExcess, isCashRefund, type CreditStanding } from './payment';

/** Something that takes the admin PIN. */
export type ApprovalRequest = Omit<Approval, 'approvedAt'>;

type Candidate = Pick<
  RegisteredDocument,
  'type' | 'paymentMethod' | 'totalGross' | 'correctsDocumentId' | 'lines' | 'approvals'
>;

export interface ApprovalFacts {
  margin: MarginRule;
  costPrices: ReadonlyMap<string, Decimal>;
  customer: CreditStanding | null;
}

/** What still takes the PIN, and which of the approvals already given belong on the document. */
export function checkApprovals(document: Candidate, facts: ApprovalFacts) {
  const missing: ApprovalRequest[] = [];
  const used: Approval[] = [];
  for (const request of [...marginRequests(document, facts), ...totalRequests(document, facts)]) {
    const approval = document.approvals.find((given) => covers(given, request));
    if (approval) used.push(approval);
    else missing.push(request);
  }
  return { missing, used };
}

function marginRequests(document: Candidate, facts: ApprovalFacts): ApprovalRequest[] {
  if (DOCUMENT_TYPES[document.type].lines !== 'sold') return [];

  const requests: ApprovalRequest[] = [];
  for (const line of document.lines) {
    const price = unitPriceOf(line);
    const cost = facts.costPrices.get(line.productId) ?? '0';
    if (line.isFree || !isBelowMargin(price, cost, facts.margin)) continue;
    requests.push({ kind: 'margin', productId: line.productId, amount: price.toFixed(4) });
  }
  return requests;
}

function totalRequests(document: Candidate, { customer }: ApprovalFacts): ApprovalRequest[] {
  const total = { productId: null, amount: document.totalGross };
  const isSale = DOCUMENT_TYPES[document.type].money === 'charge';

  if (isSale && customer && creditExcess(document, customer) !== null) {
    return [{ kind: 'creditLimit', ...total }];
  }
  if (isCashRefund(document) && document.correctsDocumentId === null) {
    return [{ kind: 'cashRefund', ...total }];
  }
  return [];
}

/** A lower price, or a higher total, than the one approved has to be approved again. */
function covers(given: Approval, request: ApprovalRequest): boolean {
  if (given.kind !== request.kind || given.productId !== request.productId) return false;
  const wanted = decimal(request.amount);
  return request.kind === 'margin' ? wanted.gte(given.amount) : wanted.lte(given.amount);
}
