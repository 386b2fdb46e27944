import type { SyncSet } from '@vanround/domain';

import { customerSet } from '@/data/customers/customerSet';
import { planSet } from '@/data/plans/planSet';
import type { DataSet } from '@/data/pulling/dataSet';
import { taskSet } from '@/data/tasks/taskSet';

/** Sets that are pulled together, in this order, and share a row on the Sync screen. */
export interface SetGroup {
  name: SyncSet;
  label: string;
  sets: DataSet[];
}

export const SET_GROUPS: SetGroup[] = [
  { name: 'customers', label: 'Customers', sets: [customerSet] },
  { name: 'tasks', label: 'Tasks', sets: [planSet, taskSet] },
];
