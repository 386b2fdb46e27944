import { EmptyState } from '@/components/EmptyState';
import { RowList } from '@/components/RowList';

import { DraftNotices } from '../components/DraftNotices';
import type { DraftLinesProps } from '../types';
import { PackagingRow } from './PackagingRow';

export function PackagingLines({ draft, changes, onOpen }: DraftLinesProps) {
  return (
    <RowList
      header={<DraftNotices draft={draft} onOpen={onOpen} />}
      sections={[{ key: 'lines', data: draft.lines }]}
      keyOf={(line) => line.id}
      renderItem={(line) => <PackagingRow line={line} draft={draft} changes={changes} />}
      empty={
        <EmptyState
          icon="boxes"
          title="No lines yet"
          message="Add the crates, kegs or other packaging that change hands."
        />
      }
    />
  );
}
