import { weekdayOf } from '@vanround/domain';
import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { Screen } from '@/components/Screen';
import { useDevices } from '@/hooks/useDevices';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { CustomerList } from '@/widgets/customers/CustomerList';
import { openCustomer } from '@/widgets/customers/openCustomer';
import { useCustomerSearch } from '@/widgets/customers/useCustomerSearch';

export function CustomersScreen() {
  const { DatePicker } = useDevices();
  const format = useFormat();
  const today = useToday();
  const search = useCustomerSearch();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const found = search.read.data;

  function describeFound(): string {
    const count = format.number(found?.total ?? 0);
    if (found?.routeDay) return `${count} on ${format.routeDay(found.routeDay)}’s route`;
    return found?.query ? `${count} found` : `${count} on your list`;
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
        <CustomerList search={search} onPress={openCustomer} />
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
