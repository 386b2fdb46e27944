import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { readCustomer } from '@/data/customers/reads';
import { useRead, type Read } from '@/hooks/useRead';

import { CustomerDetail } from './components/CustomerDetail';

export function CustomerScreen({ id }: { id: string }) {
  const read = useRead(['customer', id], (db) => readCustomer(db, id));
  if (read.data) return <CustomerDetail customer={read.data} />;

  return (
    <Screen title="Customer">
      <NoCustomer read={read} />
    </Screen>
  );
}

function NoCustomer({ read }: { read: Read<unknown> }) {
  if (read.error)
    return <ErrorState title="This customer could not be read" onRetry={read.retry} />;
  if (read.data === undefined) return <LoadingState label="Opening the customer" />;

  return (
    <EmptyState
      icon="store"
      title="No longer on your list"
      message="The office has removed this customer, or moved them to another rep."
      action={{ label: 'See your customers', onPress: () => router.dismissTo('/customers') }}
    />
  );
}
