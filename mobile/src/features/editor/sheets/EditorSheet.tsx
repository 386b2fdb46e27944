import { ReviewSheet } from '../count/ReviewSheet';
import { BuyerPicker } from '../sale/BuyerPicker';
import { OneOffBuyerSheet } from '../sale/OneOffBuyerSheet';
import { PaymentSheet } from '../sale/PaymentSheet';
import { PriceChangeSheet } from '../sale/PriceChangeSheet';
import { PriceModeSheet } from '../sale/PriceModeSheet';
import { ReturnPicker } from '../sale/ReturnPicker';
import { RequirementSheet } from '../stock/RequirementSheet';
import { WarehouseSheet } from '../stock/WarehouseSheet';
import type { DraftLinesProps, DraftSheetProps, SheetName } from '../types';
import { DeleteDraftSheet } from './DeleteDraftSheet';
import { DraftMenu } from './DraftMenu';
import { DraftScanner } from './DraftScanner';
import { NoteSheet } from './NoteSheet';
import { ProductPicker } from './ProductPicker';

interface Props extends DraftLinesProps, DraftSheetProps {
  name: SheetName;
  onRegister: () => void;
}

/** The one sheet that the rep has open over the editor. */
export function EditorSheet({ name, changes, onOpen, onRegister, ...sheet }: Props) {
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
    case 'warehouse':
      return <WarehouseSheet {...sheet} />;
    case 'requirement':
      return <RequirementSheet onClose={sheet.onClose} />;
    case 'review':
      return <ReviewSheet {...sheet} onRegister={onRegister} />;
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
