import type { Draft } from '@/data/drafts/types';

import type { LineChanges } from './useLineChanges';

export type SheetName =
  | 'customer'
  | 'oneOffBuyer'
  | 'priceMode'
  | 'payment'
  | 'priceChange'
  | 'warehouse'
  | 'requirement'
  | 'review'
  | 'note'
  | 'menu'
  | 'delete'
  | 'products'
  | 'scanner';

export interface DraftPartProps {
  draft: Draft;
  onOpen: (sheet: SheetName) => void;
}

export interface DraftLinesProps extends DraftPartProps {
  changes: LineChanges;
}

export interface DraftSheetProps {
  draft: Draft;
  onClose: () => void;
}
