import { FilterChips } from '@/components/FilterChips';
import { RowList } from '@/components/RowList';
import { SearchField } from '@/components/SearchField';
import type { ListedCustomer } from '@/data/customers/reads';
import { useFormat } from '@/hooks/useFormat';
import { useSync } from '@/hooks/useSync';

import { WhenRead } from '../WhenRead';
import { CustomerRow } from './CustomerRow';
import { NoCustomers } from './NoCustomers';
import type { CustomerSearch } from './useCustomerSearch';

const ROUTE_DAYS = [1, 2, 3, 4, 5, 6, 7];

interface Props {
  search: CustomerSearch;
  onPress: (customer: ListedCustomer) => void;
}

export function CustomerList({ search, onPress }: Props) {
  const format = useFormat();
  const sync = useSync();

  return (
    <RowList
      header={
        <>
          <SearchField
            label="Search customers"
            placeholder="Name or tax ID"
            value={search.query}
            onChangeText={search.setQuery}
          />
          <FilterChips
            options={[
              { value: null, label: 'All' },
              ...ROUTE_DAYS.map((day) => ({ value: day, label: format.shortRouteDay(day) })),
            ]}
            value={search.routeDay}
            onChange={search.setRouteDay}
          />
        </>
      }
      sections={[{ key: 'customers', data: search.read.data?.matches ?? [] }]}
      keyOf={(customer) => customer.id}
      renderItem={(customer) => <CustomerRow customer={customer} onPress={onPress} />}
      empty={
        <WhenRead read={search.read} subject="Customers">
          <NoCustomers search={search} />
        </WhenRead>
      }
      onEndReached={search.showMore}
      onRefresh={sync.syncNow}
    />
  );
}
