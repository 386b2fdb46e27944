import type { Store } from '@/data/store';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';

import { openDocument } from './openDocument';

/** Runs a use case that makes a draft, and opens that draft in the editor. */
export function useStartDocument<Args extends unknown[]>(
  makeDraft: (store: Store, ...args: Args) => Promise<string>,
) {
  const store = useStore();

  return useAction(async (...args: Args) => {
    openDocument({ id: await makeDraft(store, ...args), state: 'draft' });
  });
}
