import { DOCUMENT_TYPES, PAYMENT_METHOD_LABELS, type PaymentMethod } from '@vanround/domain';

import { ChoiceSheet } from '@/components/ChoiceSheet';
import { changeHeader } from '@/data/drafts/changeHeader';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';

import type { DraftSheetProps } from '../types';

const DESCRIPTIONS = {
  charge: {
    cash: 'Paid to you now',
    transfer: 'Owed until it reaches the bank',
    credit: 'Owed on the customer’s account',
  },
  refund: {
    cash: 'Paid out by you now',
    transfer: 'Lowers the balance until the office pays it back',
    credit: 'Lowers what the customer owes',
  },
  none: {
    cash: 'Paid on delivery',
    transfer: 'Paid through the bank after delivery',
    credit: 'Put on the customer’s account on delivery',
  },
};

export function PaymentSheet({ draft, onClose }: DraftSheetProps) {
  const store = useStore();
  const change = useAction((paymentMethod: PaymentMethod) =>
    changeHeader(store, draft.id, { paymentMethod }),
  );
  const descriptions = DESCRIPTIONS[DOCUMENT_TYPES[draft.type].money];
  const methods: PaymentMethod[] = draft.customerId ? ['cash', 'transfer', 'credit'] : ['cash'];

  return (
    <ChoiceSheet
      title="Payment method"
      subtitle={
        draft.customerId ? undefined : 'Transfer and credit need a customer from your list.'
      }
      options={methods.map((value) => ({
        value,
        label: PAYMENT_METHOD_LABELS[value],
        description: descriptions[value],
      }))}
      value={draft.paymentMethod}
      onChange={change.run}
      onClose={onClose}
    />
  );
}
