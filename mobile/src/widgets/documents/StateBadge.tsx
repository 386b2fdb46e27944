import { DOCUMENT_STATE_LABELS, type DocumentState } from '@vanround/domain';

import { Badge } from '@/components/Badge';

import { stateLooks } from './documentLooks';

export function StateBadge({
  state,
  sendError,
}: {
  state: DocumentState;
  sendError: string | null;
}) {
  if (sendError) return <Badge label="Not sent" tone="bad" />;
  return <Badge label={DOCUMENT_STATE_LABELS[state]} tone={stateLooks[state].tone} />;
}
