import { DOCUMENT_TYPES } from '@vanround/domain';

import { Badge } from '@/components/Badge';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import type { DraftSummary } from '@/data/drafts/listDrafts';
import { countOf } from '@/utils/countOf';

import { documentIcons } from './documentLooks';
import { openDocument } from './openDocument';

/** `buyerName` is left out where the screen already says whose draft it is. */
export function DraftRow({ draft, buyerName }: { draft: DraftSummary; buyerName?: string | null }) {
  const { label } = DOCUMENT_TYPES[draft.type];
  const lines = countOf(draft.lineCount, 'line');

  return (
    <Row
      leading={<Plate icon={documentIcons[draft.type]} tone="neutral" />}
      title={buyerName ?? label}
      subtitle={buyerName ? `${label} · ${lines}` : lines}
      trailing={<Badge label="Draft" />}
      onPress={() => openDocument({ id: draft.id, state: 'draft' })}
    />
  );
}
