import { DOCUMENT_TYPES, PAYMENT_METHOD_LABELS } from '@vanround/domain';

import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import type { DocumentSummary } from '@/data/documents/lists';
import type { DraftSummary } from '@/data/drafts/listDrafts';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { DocumentRow } from '@/widgets/documents/DocumentRow';
import { DraftRow } from '@/widgets/documents/DraftRow';

interface Props {
  drafts: DraftSummary[];
  documents: DocumentSummary[];
}

function describe({ type, paymentMethod }: DocumentSummary): string {
  const { label, money } = DOCUMENT_TYPES[type];
  return money === 'charge' ? PAYMENT_METHOD_LABELS[paymentMethod] : label;
}

export function RecentDocuments({ drafts, documents }: Props) {
  const format = useFormat();
  const today = useToday();
  if (drafts.length + documents.length === 0) return null;

  return (
    <>
      <SectionHeading icon="file-text" title="Recent documents" />
      <RowGroup>
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
        {documents.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            title={document.number}
            subtitle={`${format.relativeDay(document.issueDate, today)} · ${describe(document)}`}
          />
        ))}
      </RowGroup>
    </>
  );
}
