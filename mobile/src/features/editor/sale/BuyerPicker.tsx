import { DOCUMENT_TYPES } from '@vanround/domain';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { chooseBuyer } from '@/data/drafts/changeHeader';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { CustomerPicker } from '@/widgets/customers/CustomerPicker';

import type { DraftSheetProps } from '../types';

interface Props extends DraftSheetProps {
  onOneOff: () => void;
}

export function BuyerPicker({ draft, onOneOff, onClose }: Props) {
  const store = useStore();
  const rule = DOCUMENT_TYPES[draft.type].customer;
  const choose = useAction(async (customerId: string | null) => {
    await chooseBuyer(store, draft.id, customerId ? { customerId } : { buyer: null });
    onClose();
  });

  return (
    <CustomerPicker
      onPick={(customer) => choose.run(customer.id)}
      onClose={onClose}
      footer={
        rule !== 'listed' && (
          <ButtonRow>
            {rule === 'optional' && (
              <Button
                label="No customer"
                variant="secondary"
                grow={1}
                onPress={() => choose.run(null)}
              />
            )}
            <Button
              label="One-off buyer"
              icon="user-round-pen"
              variant="secondary"
              grow={1}
              onPress={onOneOff}
            />
          </ButtonRow>
        )
      }
    />
  );
}
