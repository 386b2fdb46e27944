import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { readSwap } from '@/data/packaging/readSwap';
import { useAction } from '@/hooks/useAction';
import { useRead } from '@/hooks/useRead';
import { useSync } from '@/hooks/useSync';
import { WhenRead } from '@/widgets/WhenRead';

import { SwapEditor } from './components/SwapEditor';

const NO_KINDS = {
  title: 'No returnable packaging',
  message: 'The office has not listed any crates, kegs or pallets. Sync if you expect some.',
};

const NO_CUSTOMER = {
  title: 'This customer is not on your phone',
  message: 'The office may have moved them to another rep. Sync to check again.',
};

export function PackagingScreen({ customerId }: { customerId: string }) {
  const sync = useAction(useSync().syncNow);
  const read = useRead(['swap', customerId], (db) => readSwap(db, customerId));
  const swap = read.data;

  if (swap && swap.kinds.length > 0 && !read.error) return <SwapEditor swap={swap} />;

  return (
    <Screen title="Packaging" subtitle={swap?.customerName}>
      <WhenRead read={read} subject="The packaging">
        <EmptyState
          icon="boxes"
          {...(swap ? NO_KINDS : NO_CUSTOMER)}
          action={{ label: 'Sync now', icon: 'refresh-cw', busy: sync.busy, onPress: sync.run }}
        />
      </WhenRead>
    </Screen>
  );
}
