import { DOCUMENT_TYPES } from '@vanround/domain';

import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { listDrafts } from '@/data/drafts/listDrafts';
import { useRead } from '@/hooks/useRead';
import { DraftRow } from '@/widgets/documents/DraftRow';

/** Leads back to a count or a load that was left half done. */
export function StockDrafts() {
  const { data: drafts = [] } = useRead(['stockDrafts'], async (db) => {
    const all = await listDrafts(db);
    return all.filter((draft) => DOCUMENT_TYPES[draft.type].customer === 'none');
  });
  if (drafts.length === 0) return null;

  return (
    <>
      <SectionHeading icon="notebook-pen" tone="waiting" title="Drafts" detail={drafts.length} />
      <RowGroup>
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </RowGroup>
    </>
  );
}
