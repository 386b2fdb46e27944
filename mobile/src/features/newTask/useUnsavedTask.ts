import { useMemo } from 'react';
import { z } from 'zod';

import { nameFrom } from '@/auth/nameFrom';
import { storedValue } from '@/devices/storedValue';
import { useAccount } from '@/hooks/useAccount';
import { useDevices } from '@/hooks/useDevices';

const unsavedTaskSchema = z
  .object({
    title: z.string(),
    customerId: z.string(),
    dueDate: z.string(),
    steps: z.array(z.string()),
  })
  .partial();
export type UnsavedTask = z.infer<typeof unsavedTaskSchema>;

/**
 * Where the form keeps what is typed, in case the app is killed. Each customer that it is opened for
 * has a place of their own, so that a task begun for one never turns up at another.
 */
export function useUnsavedTask(openedForCustomerId = '') {
  const { preferences } = useDevices();
  const { companyCode, id: userId } = useAccount().user;

  return useMemo(() => {
    const key = `unsaved-task-${nameFrom(companyCode, userId, openedForCustomerId)}`;
    return storedValue(preferences, key, unsavedTaskSchema);
  }, [preferences, companyCode, userId, openedForCustomerId]);
}
