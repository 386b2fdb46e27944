import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { RegisterRefusal } from '@/data/drafts/types';

import type { DraftSheetProps } from '../types';
import { ApprovalSheet } from '../sale/ApprovalSheet';
import { PriceChangeSheet } from '../sale/PriceChangeSheet';
import { ShortageSheet } from '@/widgets/documents/ShortageSheet';

interface Props extends DraftSheetProps {
  refusal: RegisterRefusal;
  onRegister: () => void;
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
      return (
        <BottomSheet
          title="This can’t be registered yet"
          onClose={onClose}
          footer={<Button label="Back to the draft" onPress={onClose} />}
        >
          <Text tone="second">{refusal.message}</Text>
        </BottomSheet>
      );
  }
}
