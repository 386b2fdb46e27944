import type { Draft } from '@/data/drafts/types';

import type { LineChanges } from '../useLineChanges';
import { BuyerPicker } from './BuyerPicker';
import { DraftMenu } from './DraftMenu';
import { DeleteDraftSheet } from './DeleteDraftSheet';
import { DraftScanner } from './DraftScanner';
import { NoteSheet } from './NoteSheet';
import { OneOffBuyerSheet } from './OneOffBuyerSheet';
import { PaymentSheet } from './PaymentSheet';
import { PriceChangeSheet } from './PriceChangeSheet';
import { PriceModeSheet } from './PriceModeSheet';
import { ProductPicker } from './ProductPicker';
import { ReturnPicker } from './ReturnPicker';

export type SheetName =
  | 'customer'
  | 'oneOffBuyer'
  | 'priceMode'
  | 'payment'
  | 'note'
  | 'menu'
  | 'delete'
  | 'products'
  | 'scanner'
  | 'priceChange';

interface Props {
  name: SheetName;
  draft: Draft;
  changes: LineChanges;
  onOpen: (sheet: SheetName) => void;
  onClose: () => void;
}

/** The one sheet that the rep has open over the editor. */
export function EditorSheet({ name, changes, onOpen, ...sheet }: Props) {
  const saleId = sheet.draft.correctsDocumentId;

  switch (name) {
    case 'customer':
      return <BuyerPicker {...sheet} onOneOff={() => onOpen('oneOffBuyer')} />;
    case 'oneOffBuyer':
      return <OneOffBuyerSheet {...sheet} />;
    case 'priceMode':
      return <PriceModeSheet {...sheet} />;
    case 'payment':
      return <PaymentSheet {...sheet} />;
    case 'note':
      return <NoteSheet {...sheet} />;
    case 'menu':
      return (
        <DraftMenu {...sheet} onNote={() => onOpen('note')} onDelete={() => onOpen('delete')} />
      );
    case 'delete':
      return <DeleteDraftSheet {...sheet} />;
    case 'products':
      if (saleId) return <ReturnPicker {...sheet} changes={changes} saleId={saleId} />;
      return <ProductPicker {...sheet} changes={changes} />;
    case 'scanner':
      return <DraftScanner {...sheet} onSearch={() => onOpen('products')} />;
    case 'priceChange':
      return <PriceChangeSheet {...sheet} />;
  }
}
