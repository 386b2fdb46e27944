import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { Draft } from '@/data/drafts/types';

import type { Registering } from '../useRegistering';
import { ApprovalSheet } from './ApprovalSheet';
import { PriceChangeSheet } from './PriceChangeSheet';
import { ShortageSheet } from './ShortageSheet';

interface Props {
  draft: Draft;
  registering: Registering;
}

/** Why Register stopped. That there are no lines is told in the footer instead. */
export function RefusalSheet({ draft, registering }: Props) {
  const { refusal, register, dismissRefusal: onClose } = registering;

  switch (refusal?.refusal) {
    case undefined:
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
          onApproved={register}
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
          <Text tone="second">{refusal?.message}</Text>
        </BottomSheet>
      );
  }
}
