import { DOCUMENT_TYPES } from '@vanround/domain';

import { RowList } from '@/components/RowList';

import { DraftNotices } from '../components/DraftNotices';
import { NoLines } from '../components/NoLines';
import type { DraftLinesProps } from '../types';
import { StockRow } from './StockRow';

export function StockLines({ draft, changes, onOpen }: DraftLinesProps) {
  const fillsVan = DOCUMENT_TYPES[draft.type].stock === 'up';
  const fromRequirement = {
    label: 'Start from a requirement',
    onPress: () => onOpen('requirement'),
  };

  return (
    <RowList
      header={<DraftNotices draft={draft} onOpen={onOpen} />}
      sections={[{ key: 'lines', data: draft.lines }]}
      keyOf={(line) => line.id}
      renderItem={(line) => <StockRow line={line} type={draft.type} changes={changes} />}
      empty={<NoLines shortcut={fillsVan ? fromRequirement : undefined} />}
    />
  );
}
