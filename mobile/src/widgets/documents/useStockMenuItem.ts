import type { MenuItem } from '@/components/MenuSheet';
import { readStockRefreshedAt } from '@/data/stock/reads';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useStockRefresh } from '@/hooks/useStockRefresh';

/** "Synchronise stock" for a header menu, with the time of the last refresh. */
export function useStockMenuItem(): MenuItem {
  const { shortDay, dateOf, time } = useFormat();
  const refresh = useStockRefresh();
  const { data: refreshedAt } = useRead(['stockRefreshedAt'], readStockRefreshedAt);

  return {
    icon: 'refresh-cw',
    label: 'Synchronise stock',
    description: refreshedAt
      ? `Refreshed ${shortDay(dateOf(refreshedAt))} at ${time(refreshedAt)}`
      : 'Get the van’s figures from the office',
    onPress: refresh.run,
  };
}
