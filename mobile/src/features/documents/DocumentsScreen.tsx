import { DOCUMENT_TYPES } from '@vanround/domain';
import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { FloatingButton } from '@/components/FloatingButton';
import { Screen } from '@/components/Screen';

import { AllTypesSheet } from './components/AllTypesSheet';
import { DocumentList } from './components/DocumentList';
import { TypeFilterSheet } from './components/TypeFilterSheet';
import { useDocumentSearch } from './useDocumentSearch';

export function DocumentsScreen() {
  const search = useDocumentSearch();
  const [sheet, setSheet] = useState<'filter' | 'new' | null>(null);
  const closeSheet = () => setSheet(null);

  return (
    <>
      <Screen
        title="Documents"
        subtitle={search.type ? `${DOCUMENT_TYPES[search.type].label} only` : 'All types'}
        actions={
          <BandAction
            icon="list-filter"
            label="Filter by type"
            onPress={() => setSheet('filter')}
          />
        }
        // Above the keyboard, it would cover the few matches that a small phone shows.
        floating={
          search.query === '' && (
            <FloatingButton icon="plus" label="New document" onPress={() => setSheet('new')} />
          )
        }
      >
        <DocumentList search={search} />
      </Screen>
      {sheet === 'filter' && (
        <TypeFilterSheet
          value={search.type}
          onChange={(type) => search.filter({ type })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'new' && <AllTypesSheet onClose={closeSheet} />}
    </>
  );
}
