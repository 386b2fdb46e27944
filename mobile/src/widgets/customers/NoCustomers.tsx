import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { useFormat } from '@/hooks/useFormat';
import { useSync } from '@/hooks/useSync';

import type { CustomerSearch } from './useCustomerSearch';

export function NoCustomers({
  search: { read, setQuery, setRouteDay },
}: {
  search: CustomerSearch;
}) {
  const format = useFormat();
  const sync = useSync();

  function runSync() {
    void sync.syncNow();
    router.navigate('/sync');
  }

  const { query, routeDay } = read.data ?? {};

  if (routeDay) {
    return (
      <EmptyState
        icon="route"
        title={`${query ? 'No match' : 'Nobody'} on ${format.routeDay(routeDay)}’s route`}
        message="Choose another day, or look through all of them."
        action={{ label: 'Show all days', onPress: () => setRouteDay(null) }}
      />
    );
  }

  if (query) {
    return (
      <EmptyState
        icon="search-x"
        title="No customer matches"
        message="Check the spelling, or try part of the name or tax ID."
        action={{ label: 'Show all customers', onPress: () => setQuery('') }}
      />
    );
  }

  return (
    <EmptyState
      icon="store"
      title="No customers – run sync"
      message="Your customers come from the office. If a sync brings none, ask them to assign you some."
      action={{ label: 'Sync now', icon: 'refresh-cw', onPress: runSync }}
    />
  );
}
