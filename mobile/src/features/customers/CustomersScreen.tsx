import { weekdayOf } from '@vanround/domain';
import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { FilterChips } from '@/components/FilterChips';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useDevices } from '@/hooks/useDevices';
import { useFormat } from '@/hooks/useFormat';
import { useSync } from '@/hooks/useSync';
import { useToday } from '@/hooks/useToday';

import { CustomerRow } from './components/CustomerRow';
import { NoCustomers } from './components/NoCustomers';
import { useCustomerSearch } from './useCustomerSearch';

const ROUTE_DAYS = [1, 2, 3, 4, 5, 6, 7];

export function CustomersScreen() {
  const { DatePicker } = useDevices();
  const format = useFormat();
  const sync = useSync();
  const today = useToday();
  const search = useCustomerSearch();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const found = search.read.data;

  function describeFound(): string {
    const count = format.number(found?.total ?? 0);
    if (found?.routeDay) return `${count} on ${format.routeDay(found.routeDay)}’s route`;
    return found?.query ? `${count} found` : `${count} in all`;
  }

  return (
    <>
      <Screen
        title="Customers"
        subtitle={found && describeFound()}
        actions={
          <BandAction icon="calendar" label="Pick a date" onPress={() => setIsPickingDate(true)} />
        }
      >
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
          sections={[{ key: 'customers', data: found?.matches ?? [] }]}
          keyOf={(customer) => customer.id}
          renderItem={(customer) => <CustomerRow customer={customer} />}
          empty={<NoCustomers search={search} />}
          onEndReached={search.showMore}
          onRefresh={sync.syncNow}
        />
      </Screen>
      {isPickingDate && (
        <DatePicker
          value={today}
          onPick={(date) => {
            setIsPickingDate(false);
            search.setRouteDay(weekdayOf(date));
          }}
          onCancel={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
