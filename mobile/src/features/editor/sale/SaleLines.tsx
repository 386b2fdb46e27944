import { CardList } from '@/components/CardList';

import { DraftNotices } from '../components/DraftNotices';
import { NoLines } from '../components/NoLines';
import type { DraftLinesProps } from '../types';
import { LineCard } from './LineCard';

export function SaleLines({ draft, changes, onOpen }: DraftLinesProps) {
  return (
    <CardList
      header={<DraftNotices draft={draft} onOpen={onOpen} />}
      sections={[{ key: 'lines', data: draft.lines }]}
      keyOf={(line) => line.id}
      renderItem={(line) => (
        <LineCard line={line} type={draft.type} priceMode={draft.priceMode} changes={changes} />
      )}
      empty={<NoLines />}
    />
  );
}
