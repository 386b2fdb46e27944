import type { DocumentState, RegisteredDocument } from '../contracts';
import { DOCUMENT_TYPES } from './documentTypes';

export const DOCUMENT_STATE_LABELS: Record<DocumentState, string> = {
  draft: 'Draft',
  registered: 'Registered',
  queued: 'Queued',
  sent: 'Sent',
  rejected: 'Rejected',
};

/** The states in which a document has its effects, and can be returned from or fiscalised. */
const STANDING_STATES: DocumentState[] = ['registered', 'queued', 'sent'];

export function isStanding({ state }: { state: DocumentState }): boolean {
  return STANDING_STATES.includes(state);
}

export function awaitsFiscalisation(
  document: Pick<RegisteredDocument, 'type' | 'state' | 'fiscalised'>,
): boolean {
  return DOCUMENT_TYPES[document.type].isFiscal && isStanding(document) && !document.fiscalised;
}
