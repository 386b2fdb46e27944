import { DOCUMENT_TYPES } from '@vanround/domain';

import { Text } from '@/components/Text';
import type { Draft } from '@/data/drafts/types';
import { countOf } from '@/utils/countOf';

export function StockTotals({ draft }: { draft: Draft }) {
  return (
    <>
      <Text variant="caption" tone="third">
        {DOCUMENT_TYPES[draft.type].otherWarehouse === 'source' ? 'To load' : 'To unload'}
      </Text>
      <Text variant="largeFigure">{countOf(draft.lines.length, 'line')}</Text>
    </>
  );
}
