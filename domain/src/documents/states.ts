import type { DocumentState } from '../contracts';

export const DOCUMENT_STATE_LABELS: Record<DocumentState, string> = {
  draft: 'Draft',
  registered: 'Registered',
  queued: 'Queued',
  sent: 'Sent',
  rejected: 'Rejected',
};

/** The states in which a document has its effects, and can be returned from or fiscalised. */
export const STANDING_STATES: DocumentState[] = ['registered', 'queued', 'sent'];

export function isStanding({ state }: { state: DocumentState }): boolean {
  return STANDING_STATES.includes(state);
}
