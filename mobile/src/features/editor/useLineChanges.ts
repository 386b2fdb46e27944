import { useMemo } from 'react';

import { addProduct } from '@/data/drafts/addProduct';
import { stepLine } from '@/data/drafts/changeLine';
import type { LineRefusal } from '@/data/drafts/types';
import { useNotices } from '@/hooks/useNotices';
import { useStore } from '@/hooks/useStore';
import { messageOf } from '@/utils/messageOf';

export type LineChanges = ReturnType<typeof useLineChanges>;

/**
 * The one-tap changes to lines. Unlike `useAction` it counts every tap, and it keeps its identity
 * so that lines that did not change are not drawn again.
 */
export function useLineChanges(draftId: string, edit: (lineId: string) => void) {
  const store = useStore();
  const { show } = useNotices();

  return useMemo(() => {
    async function showFailure(change: Promise<{ ok: true } | LineRefusal>) {
      try {
        const outcome = await change;
        if (!outcome.ok) show(outcome.message, 'error');
      } catch (error) {
        show(messageOf(error), 'error');
      }
    }

    async function addAndWeigh(productId: string) {
      const added = await addProduct(store, { draftId, productId });
      if (added.ok && added.line.weighted) edit(added.line.id);
      return added;
    }

    return {
      add: (productId: string) => showFailure(addAndWeigh(productId)),
      step: (lineId: string, by: 1 | -1) => showFailure(stepLine(store, { lineId, by })),
      edit,
    };
  }, [store, show, draftId, edit]);
}
