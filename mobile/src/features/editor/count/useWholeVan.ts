import { addWholeVan } from '@/data/drafts/addToCount';
import { useAction } from '@/hooks/useAction';
import { useNotices } from '@/hooks/useNotices';
import { useStore } from '@/hooks/useStore';

/** Lists on the count whatever else the van holds. */
export function useWholeVan(draftId: string) {
  const store = useStore();
  const { show } = useNotices();

  return useAction(async () => {
    const { added, leftOut } = await addWholeVan(store, draftId);
    if (leftOut > 0) {
      show(`This count is full. Take the other ${leftOut} in a second one.`, 'error');
    } else if (added === 0) {
      show('The van holds nothing more to list');
    }
  });
}
