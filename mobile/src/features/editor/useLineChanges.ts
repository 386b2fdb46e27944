import { isCount, type Decimal } from '@vanround/domain';
import { useMemo } from 'react';

import { addProduct } from '@/data/drafts/addProduct';
import { addUncounted } from '@/data/drafts/addToCount';
import { changeLine, stepLine } from '@/data/drafts/changeLine';
import { refuse } from '@/data/drafts/refuse';
import type { Draft, LineRefusal } from '@/data/drafts/types';
import { useNotices } from '@/hooks/useNotices';
import { useStore } from '@/hooks/useStore';
import { messageOf } from '@/utils/messageOf';

export type LineChanges = ReturnType<typeof useLineChanges>;

/**
 * The one-tap changes to lines. Unlike `useAction` it counts every tap, and it keeps its identity
 * so that lines that did not change are not drawn again.
 */
export function useLineChanges({ id: draftId, type }: Draft, edit: (lineId: string) => void) {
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

    async function listForCounting(productId: string) {
      const { leftOut } = await addUncounted(store, draftId, productId);
      return leftOut > 0 ? refuse('tooManyLines', 'This count is full') : ({ ok: true } as const);
    }

    const addLine = isCount({ type }) ? listForCounting : addAndWeigh;
    return {
      add: (productId: string) => showFailure(addLine(productId)),
      setQuantity: (lineId: string, qty: Decimal) =>
        showFailure(changeLine(store, { lineId, qty })),
      step: (lineId: string, by: 1 | -1) => showFailure(stepLine(store, { lineId, by })),
      edit,
    };
  }, [store, show, draftId, type, edit]);
}
