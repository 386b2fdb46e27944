import { useAction } from './useAction';
import { useFormat } from './useFormat';
import { useNotices } from './useNotices';
import { useStore } from './useStore';
import { useSync } from './useSync';

/** "Synchronise stock", which tells the rep how it went. */
export function useStockRefresh() {
  const sync = useSync();
  const format = useFormat();
  const { clock } = useStore();
  const { show } = useNotices();

  return useAction(async () => {
    const refresh = await sync.refreshStock();
    if (refresh.ok) show(`Stock refreshed at ${format.time(clock.now())}`);
    else show(`Stock was not refreshed. ${refresh.reason}`, 'error');
  });
}
