import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { WhenRead } from '@/widgets/WhenRead';

import { CustomerDetail } from './components/CustomerDetail';
import { useCustomerFile } from './useCustomerFile';

export function CustomerScreen({ id }: { id: string }) {
  const read = useCustomerFile(id);
  if (read.data) return <CustomerDetail file={read.data} />;

  return (
    <Screen title="Customer">
      <WhenRead read={read} subject="The customer">
        <EmptyState
          icon="store"
          title="No longer on your list"
          message="The office has removed this customer, or moved them to another rep."
          action={{ label: 'See your customers', onPress: () => router.dismissTo('/customers') }}
        />
      </WhenRead>
    </Screen>
  );
}
