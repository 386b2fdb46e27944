import { DOCUMENT_TYPES } from '@vanround/domain';
import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { Draft } from '@/data/drafts/types';

import { EditorSheet, type SheetName } from '../sheets/EditorSheet';
import { LineSheet } from '../sheets/LineSheet';
import { RefusalSheet } from '../sheets/RefusalSheet';
import { useLineChanges } from '../useLineChanges';
import { useRegistering } from '../useRegistering';
import { DraftNotices } from './DraftNotices';
import { EditorBand } from './EditorBand';
import { EditorFooter } from './EditorFooter';
import { LineCard } from './LineCard';

export function Editor({ draft }: { draft: Draft }) {
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [editedLineId, setEditedLineId] = useState<string | null>(null);
  const changes = useLineChanges(draft.id, setEditedLineId);
  const registering = useRegistering(draft);
  const editedLine = draft.lines.find((line) => line.id === editedLineId);

  return (
    <>
      <Screen
        title={DOCUMENT_TYPES[draft.type].label}
        subtitle="Draft · saved"
        actions={<BandAction icon="ellipsis" label="More" onPress={() => setSheet('menu')} />}
        band={<EditorBand draft={draft} onOpen={setSheet} />}
        footer={<EditorFooter draft={draft} registering={registering} onOpen={setSheet} />}
      >
        <CardList
          header={<DraftNotices draft={draft} onOpen={setSheet} />}
          sections={[{ key: 'lines', data: draft.lines }]}
          keyOf={(line) => line.id}
          renderItem={(line) => (
            <LineCard line={line} type={draft.type} priceMode={draft.priceMode} changes={changes} />
          )}
          empty={
            <EmptyState
              icon="package"
              title="No lines yet"
              message="Add a product from the list, or scan its barcode."
            />
          }
        />
      </Screen>
      {sheet && (
        <EditorSheet
          name={sheet}
          draft={draft}
          changes={changes}
          onOpen={setSheet}
          onClose={() => setSheet(null)}
        />
      )}
      {editedLine && (
        <LineSheet line={editedLine} draft={draft} onClose={() => setEditedLineId(null)} />
      )}
      <RefusalSheet draft={draft} registering={registering} />
    </>
  );
}
