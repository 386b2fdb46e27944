import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Db } from '@/db/database';
import { messageOf } from '@/utils/messageOf';

import { useStore } from './useStore';

export interface Read<Data> {
  /** Undefined until the first read ends. When the key changes, the old data stays meanwhile. */
  data: Data | undefined;
  error: string | null;
  /** Reads the whole screen again, since what spoilt one read will have spoilt the others. */
  retry(): void;
}

/**
 * Reads from the local database, and again after every commit. A screen that is covered by another
 * catches up when it is shown again. `key` must hold every value that `read` depends on.
 */
export function useRead<Data extends NonNullable<unknown> | null>(
  key: readonly unknown[],
  read: (db: Db) => Promise<Data>,
): Read<Data> {
  const { db } = useStore();
  const queryClient = useQueryClient();
  const { data, error } = useQuery({
    queryKey: key,
    queryFn: async () => read(db),
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
    // Nothing outlives its screen, so a form never starts from what an earlier visit read.
    gcTime: 0,
  });

  return {
    data,
    error: error && messageOf(error),
    retry: () => void queryClient.invalidateQueries(),
  };
}
