import { DOCUMENT_TYPES } from '@vanround/domain';

import { EmptyState } from '@/components/EmptyState';
import { RowList } from '@/components/RowList';
import { SearchField } from '@/components/SearchField';
import type { ListSection } from '@/components/SectionedList';
import type { DocumentSummary } from '@/data/documents/lists';
import type { DraftSummary } from '@/data/drafts/listDrafts';
import { useSync } from '@/hooks/useSync';
import { DocumentRow } from '@/widgets/documents/DocumentRow';
import { DraftRow } from '@/widgets/documents/DraftRow';
import { useDaySections } from '@/widgets/useDaySections';
import { WhenRead } from '@/widgets/WhenRead';

import type { DocumentSearch } from '../useDocumentSearch';
import { StateChips } from './StateChips';

type Listed = DraftSummary | DocumentSummary;

function renderRow(item: Listed) {
  if (!('number' in item)) return <DraftRow draft={item} buyerName={item.buyerName} />;

  const { label } = DOCUMENT_TYPES[item.type];
  const subtitle = item.buyerName ? `${label} ${item.number}` : item.number;
  return <DocumentRow document={item} title={item.buyerName ?? label} subtitle={subtitle} />;
}

export function DocumentList({ search }: { search: DocumentSearch }) {
  const sync = useSync();
  const { drafts = [], documents = [], counts } = search.read.data ?? {};
  const days = useDaySections(documents);

  const sections: ListSection<Listed>[] = [
    {
      key: 'drafts',
      heading: { icon: 'notebook-pen', tone: 'waiting', title: 'Drafts', detail: drafts.length },
      data: drafts,
    },
    ...days,
  ];

  return (
    <RowList
      header={
        <>
          <SearchField
            label="Search documents"
            placeholder="Customer or number"
            value={search.query}
            onChangeText={(query) => search.filter({ query })}
          />
          {counts && (
            <StateChips
              counts={counts}
              value={search.state}
              onChange={(state) => search.filter({ state })}
            />
          )}
        </>
      }
      sections={sections}
      keyOf={(item) => item.id}
      renderItem={renderRow}
      empty={
        <WhenRead read={search.read} subject="Documents">
          <NoDocuments search={search} />
        </WhenRead>
      }
      onEndReached={search.showMore}
      onRefresh={sync.syncNow}
    />
  );
}

function NoDocuments({ search: { read, clear } }: { search: DocumentSearch }) {
  if (read.data?.isFiltered) {
    return (
      <EmptyState
        icon="search-x"
        title="No document matches"
        message="Try part of the name or number, or another type or state."
        action={{ label: 'Show all documents', onPress: clear }}
      />
    );
  }
  return (
    <EmptyState
      icon="file-text"
      title="No documents yet"
      message="Start a sale or an order from a customer, or with New document."
    />
  );
}
