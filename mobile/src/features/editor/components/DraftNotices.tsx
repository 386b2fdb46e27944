import { creditExcess, DOCUMENT_TYPES } from '@vanround/domain';

import { Banner } from '@/components/Banner';
import { useFormat } from '@/hooks/useFormat';

import type { DraftPartProps } from '../types';
import { DeliveryDate } from './DeliveryDate';

/** What stands over the lines: warnings, the delivery date and the note. */
export function DraftNotices({ draft, onOpen }: DraftPartProps) {
  const { money } = useFormat();
  const excess = draft.customer && creditExcess(draft, draft.customer);

  return (
    <>
      {draft.priceChange && (
        <Banner
          tone="waiting"
          icon="tag"
          message="Prices have changed since you added these lines"
          onPress={() => onOpen('priceChange')}
        />
      )}
      {excess && (
        <Banner
          tone="waiting"
          icon="triangle-alert"
          message={`Unpaid, this leaves the customer ${money(excess)} over their credit limit`}
        />
      )}
      {DOCUMENT_TYPES[draft.type].hasDeliveryDate && <DeliveryDate draft={draft} />}
      {draft.note !== '' && (
        <Banner
          tone="neutral"
          icon="notebook-pen"
          message={draft.note}
          onPress={() => onOpen('note')}
        />
      )}
    </>
  );
}
