import { readCustomer, type StoredCustomer } from '@/data/customers/reads';
import { searchDocuments, type DocumentSummary } from '@/data/documents/lists';
import { listDrafts, type DraftSummary } from '@/data/drafts/listDrafts';
import { readProducts } from '@/data/products/reads';
import { readOpenTasksOf, readVisitsTo, type TaskSummary } from '@/data/tasks/lists';
import type { Db } from '@/db/database';
import { useRead } from '@/hooks/useRead';

const DOCUMENTS_SHOWN = 5;
const VISITS_SHOWN = 3;

export interface HeldPackaging {
  id: string;
  name: string;
  count: number;
}

/** A customer and all that their screen shows around them. */
export interface CustomerFile {
  customer: StoredCustomer;
  packaging: HeldPackaging[];
  openTasks: TaskSummary[];
  drafts: DraftSummary[];
  documents: DocumentSummary[];
  visits: TaskSummary[];
}

async function readHeldPackaging(db: Db, { packagingBalance }: StoredCustomer) {
  const ids = Object.keys(packagingBalance);
  const kinds = await readProducts(db, ids, null, { withWithdrawn: true });
  return Object.entries(packagingBalance).map(([id, count]) => ({
    id,
    name: kinds.get(id)?.terms.name ?? 'Packaging',
    count,
  }));
}

/** One read for the whole screen, so that nothing arrives late and moves a row under the thumb. */
export function useCustomerFile(customerId: string) {
  return useRead(['customerFile', customerId], async (db): Promise<CustomerFile | null> => {
    const customer = await readCustomer(db, customerId);
    if (!customer) return null;

    return {
      customer,
      packaging: await readHeldPackaging(db, customer),
      openTasks: await readOpenTasksOf(db, customerId),
      drafts: await listDrafts(db, { customerId }),
      documents: await searchDocuments(db, { customerId, limit: DOCUMENTS_SHOWN }),
      visits: await readVisitsTo(db, customerId, VISITS_SHOWN),
    };
  });
}
