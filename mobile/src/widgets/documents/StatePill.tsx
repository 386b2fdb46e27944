import { DOCUMENT_STATE_LABELS, type DocumentState } from '@vanround/domain';

import { BandPill } from '@/components/BandPill';

import { stateLooks } from './documentLooks';

interface Props {
  state: DocumentState;
  sendError: string | null;
}

export function StatePill({ state, sendError }: Props) {
  if (sendError) return <BandPill label="Not sent" icon="triangle-alert" tone="bad" />;
  return <BandPill label={DOCUMENT_STATE_LABELS[state]} {...stateLooks[state]} />;
}
