import type { Draft, RegisterRefusal } from '@/data/drafts/types';
import { ShortageSheet } from '@/widgets/documents/ShortageSheet';

import { ApprovalSheet } from '../sale/ApprovalSheet';
import { PriceChangeSheet } from '../sale/PriceChangeSheet';
import type { DraftSheetProps } from '../types';
import { NotYetSheet } from './NotYetSheet';

interface Props extends DraftSheetProps {
  refusal: RegisterRefusal;
  onRegister: () => void;
}

function isGivenFree(draft: Draft, productId: string): boolean {
  return draft.lines.some((line) => line.isFree && line.productId === productId);
}

/** Why Register stopped. That there are no lines is told in the footer instead. */
export function RefusalSheet({ refusal, draft, onRegister, onClose }: Props) {
  switch (refusal.refusal) {
    case 'noLines':
      return null;
    case 'shortage':
      return (
        <ShortageSheet
          shortages={refusal.shortages}
          stockUnverified={refusal.stockUnverified}
          lacksFreeGoods={refusal.shortages.some(({ productId }) => isGivenFree(draft, productId))}
          onClose={onClose}
        />
      );
    case 'pinNeeded':
      return (
        <ApprovalSheet
          draft={draft}
          requests={refusal.requests}
          onApproved={onRegister}
          onClose={onClose}
        />
      );
    case 'pricesChanged':
      return <PriceChangeSheet draft={draft} onClose={onClose} />;
    default:
      return <NotYetSheet reason={refusal.message} onClose={onClose} />;
  }
}
