import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useContact } from '@/hooks/useContact';
import { NewDocumentSheet } from '@/widgets/documents/NewDocumentSheet';
import { openTask } from '@/widgets/tasks/openTask';

import type { CustomerFile } from '../useCustomerFile';
import { BalanceCard } from './BalanceCard';
import { CustomerActions } from './CustomerActions';
import { CustomerBand } from './CustomerBand';
import { OpenItems } from './OpenItems';
import { OpenTasks } from './OpenTasks';
import { RecentDocuments } from './RecentDocuments';
import { RecentVisits } from './RecentVisits';
import { WhichTaskSheet } from './WhichTaskSheet';

export function CustomerDetail({ file }: { file: CustomerFile }) {
  const { customer, openTasks } = file;
  const { id, name, phone } = customer;
  const { call } = useContact();
  const [sheet, setSheet] = useState<'whichSale' | 'whichTask' | null>(null);
  const closeSheet = () => setSheet(null);

  function completeTask() {
    const [first] = openTasks;
    if (first && openTasks.length === 1) openTask(first.id);
    else setSheet('whichTask');
  }

  return (
    <>
      <ScrollScreen
        scrolledTitle={name}
        actions={
          phone ? <BandAction icon="phone" label="Call" onPress={() => call(phone)} /> : null
        }
        band={<CustomerBand customer={customer} />}
        edgeCard={<BalanceCard customer={customer} packaging={file.packaging} />}
      >
        <CustomerActions
          customerId={id}
          onNewSale={() => setSheet('whichSale')}
          onCompleteTask={completeTask}
        />
        <OpenTasks customerId={id} tasks={openTasks} />
        <OpenItems customer={customer} />
        <RecentDocuments drafts={file.drafts} documents={file.documents} />
        <RecentVisits visits={file.visits} />
      </ScrollScreen>
      {sheet === 'whichTask' && (
        <WhichTaskSheet customerId={id} tasks={openTasks} onClose={closeSheet} />
      )}
      {sheet === 'whichSale' && (
        <NewDocumentSheet
          title="New sale document"
          offers={({ money }) => money !== 'none'}
          customerId={id}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
