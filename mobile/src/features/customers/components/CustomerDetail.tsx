import { BandAction } from '@/components/BandAction';
import { BandHeading } from '@/components/BandHeading';
import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StoredCustomer } from '@/data/customers/reads';
import { useContact } from '@/hooks/useContact';
import { useFormat } from '@/hooks/useFormat';

import { useCompleteTask } from '../useCompleteTask';
import { BalanceCard } from './BalanceCard';
import { ContactSection } from './ContactSection';
import { OpenTasks } from './OpenTasks';
import { RecentVisits } from './RecentVisits';

export function CustomerDetail({ customer }: { customer: StoredCustomer }) {
  const { id, name, address, phone, routeDay, taxId } = customer;
  const format = useFormat();
  const contact = useContact();
  const completeTask = useCompleteTask(id);
  const route = routeDay ? `${format.routeDay(routeDay)} route` : 'No route day';

  return (
    <>
      <ScrollScreen
        scrolledTitle={name}
        actions={
          phone ? (
            <BandAction icon="phone" label="Call" onPress={() => contact.call(phone)} />
          ) : null
        }
        band={
          <BandHeading
            overline={taxId ? `${route} · ${taxId}` : route}
            title={name}
            subtitle={address}
          />
        }
        edgeCard={<BalanceCard customer={customer} />}
      >
        <Button label="Complete task" icon="circle-check" onPress={completeTask.start} />
        <OpenTasks customerId={id} />
        <RecentVisits customerId={id} />
        <ContactSection customer={customer} />
      </ScrollScreen>
      {completeTask.sheet}
    </>
  );
}
