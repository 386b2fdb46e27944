import { DOCUMENT_TYPES, PAYMENT_METHOD_LABELS, PRICE_MODE_LABELS } from '@vanround/domain';

import { BandSelect } from '@/components/BandSelect';
import { Cluster } from '@/components/Cluster';

import type { DraftPartProps } from '../types';

export function SaleBand({ draft, onOpen }: DraftPartProps) {
  const nobody = DOCUMENT_TYPES[draft.type].customer === 'optional' ? 'None' : 'Choose';
  const followsSale = draft.correctsDocumentId !== null;
  const keepsPrices = followsSale || draft.replacesDocumentId !== null;

  return (
    <Cluster>
      <BandSelect
        wide
        label="Customer"
        value={draft.buyer?.name ?? nobody}
        onPress={followsSale ? undefined : () => onOpen('customer')}
      />
      <BandSelect
        label="Prices"
        value={PRICE_MODE_LABELS[draft.priceMode]}
        onPress={keepsPrices ? undefined : () => onOpen('priceMode')}
      />
      <BandSelect
        label="Payment"
        value={PAYMENT_METHOD_LABELS[draft.paymentMethod]}
        onPress={() => onOpen('payment')}
      />
    </Cluster>
  );
}
