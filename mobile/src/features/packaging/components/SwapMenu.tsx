import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { deleteDraft } from '@/data/drafts/deleteDraft';
import { findSwapDraftIds, type Swap } from '@/data/packaging/readSwap';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { useStockMenuItem } from '@/widgets/documents/useStockMenuItem';

export function SwapMenu({ swap, onClose }: { swap: Swap; onClose: () => void }) {
  const store = useStore();
  const synchroniseStock = useStockMenuItem();
  const clear = useAction(async () => {
    for (const id of await findSwapDraftIds(store.db, swap.customerId))
      await deleteDraft(store, id);
  });

  const items: MenuItem[] = [synchroniseStock];
  if (swap.isBegun) {
    items.push({
      icon: 'trash',
      label: 'Clear the quantities',
      destructive: true,
      onPress: clear.run,
    });
  }

  return (
    <MenuSheet title="Packaging" subtitle={swap.customerName} items={items} onClose={onClose} />
  );
}
