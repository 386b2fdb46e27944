import { creditExcess, DOCUMENT_TYPES } from '@vanround/domain';

import { Banner } from '@/components/Banner';
import type { Draft } from '@/data/drafts/types';
import { useFormat } from '@/hooks/useFormat';

import type { SheetName } from '../sheets/EditorSheet';
import { DeliveryDate } from './DeliveryDate';

interface Props {
  draft: Draft;
  onOpen: (sheet: SheetName) => void;
}

/** What stands over the lines: warnings, the delivery date and the note. */
export function DraftNotices({ draft, onOpen }: Props) {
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
