import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { BandHeading } from '@/components/BandHeading';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StoredCustomer } from '@/data/customers/reads';
import { useContact } from '@/hooks/useContact';
import { useFormat } from '@/hooks/useFormat';
import { NewDocumentSheet } from '@/widgets/documents/NewDocumentSheet';

import { useCompleteTask } from '../useCompleteTask';
import { BalanceCard } from './BalanceCard';
import { ContactSection } from './ContactSection';
import { CustomerActions } from './CustomerActions';
import { OpenItems } from './OpenItems';
import { OpenTasks } from './OpenTasks';
import { RecentDocuments } from './RecentDocuments';
import { RecentVisits } from './RecentVisits';

export function CustomerDetail({ customer }: { customer: StoredCustomer }) {
  const { id, name, address, phone, routeDay, taxId } = customer;
  const format = useFormat();
  const contact = useContact();
  const completeTask = useCompleteTask(id);
  const [isChoosingSale, setIsChoosingSale] = useState(false);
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
        <CustomerActions
          customerId={id}
          onNewSale={() => setIsChoosingSale(true)}
          onCompleteTask={completeTask.start}
        />
        <OpenTasks customerId={id} />
        <OpenItems customer={customer} />
        <RecentDocuments customerId={id} />
        <RecentVisits customerId={id} />
        <ContactSection customer={customer} />
      </ScrollScreen>
      {completeTask.sheet}
      {isChoosingSale && (
        <NewDocumentSheet
          title="New sale document"
          offers={({ money }) => money !== 'none'}
          customerId={id}
          onClose={() => setIsChoosingSale(false)}
        />
      )}
    </>
  );
}
