import type { ReactNode } from 'react';

import { FullScreenSheet } from '@/components/FullScreenSheet';
import type { ListedCustomer } from '@/data/customers/reads';

import { CustomerList } from './CustomerList';
import { useCustomerSearch } from './useCustomerSearch';

interface Props {
  onPick: (customer: ListedCustomer) => void;
  onClose: () => void;
  /** For a choice that isn't on the list. */
  footer?: ReactNode;
}

export function CustomerPicker({ onPick, onClose, footer }: Props) {
  const search = useCustomerSearch();

  return (
    <FullScreenSheet title="Choose a customer" footer={footer} onClose={onClose}>
      <CustomerList search={search} onPress={onPick} />
    </FullScreenSheet>
  );
}
