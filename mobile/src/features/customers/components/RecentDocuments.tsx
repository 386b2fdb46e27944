import { DOCUMENT_TYPES, PAYMENT_METHOD_LABELS } from '@vanround/domain';

import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { searchDocuments, type DocumentSummary } from '@/data/documents/lists';
import { listDrafts } from '@/data/drafts/listDrafts';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { DocumentRow } from '@/widgets/documents/DocumentRow';
import { DraftRow } from '@/widgets/documents/DraftRow';
import { ReadFailure } from '@/widgets/ReadFailure';

const DOCUMENTS_SHOWN = 5;

function describe({ type, paymentMethod }: DocumentSummary): string {
  const { label, money } = DOCUMENT_TYPES[type];
  return money === 'charge' ? PAYMENT_METHOD_LABELS[paymentMethod] : label;
}

export function RecentDocuments({ customerId }: { customerId: string }) {
  const format = useFormat();
  const today = useToday();
  const read = useRead(['documentsOf', customerId], async (db) => ({
    drafts: await listDrafts(db, { customerId }),
    documents: await searchDocuments(db, { customerId, limit: DOCUMENTS_SHOWN }),
  }));
  const { drafts = [], documents = [] } = read.data ?? {};

  if (read.error) return <ReadFailure read={read} subject="Recent documents" />;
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
