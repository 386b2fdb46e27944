import { EmptyState } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { RowList } from '@/components/RowList';
import { useSync } from '@/hooks/useSync';
import { RejectionsBanner } from '@/widgets/documents/RejectionsBanner';
import { useDaySections } from '@/widgets/useDaySections';
import { WhenRead } from '@/widgets/WhenRead';

import type { CashBook } from '../useCashBook';
import { CashRow } from './CashRow';

const emptyTitles = { all: 'No cash has moved yet', in: 'No receipts yet', out: 'No payouts yet' };

export function CashList({
  book: { direction, setDirection, read, showMore },
}: {
  book: CashBook;
}) {
  const sync = useSync();
  const sections = useDaySections(read.data?.lines ?? []);
  const counts = read.data?.counts;

  return (
    <RowList
      header={
        <>
          <RejectionsBanner cashOnly />
          <FilterChips
            options={
              [
                { value: null, label: 'All', count: counts && counts.in + counts.out },
                { value: 'in', label: 'Receipts', count: counts?.in },
                { value: 'out', label: 'Payouts', count: counts?.out },
              ] as const
            }
            value={direction}
            onChange={setDirection}
          />
        </>
      }
      sections={sections}
      keyOf={(line) => line.id}
      renderItem={(line) => <CashRow line={line} />}
      empty={
        <WhenRead read={read} subject="Cash">
          <EmptyState
            icon="wallet"
            title={emptyTitles[direction ?? 'all']}
            message="Add a receipt or a payout below. Cash sales and refunds appear here by themselves."
          />
        </WhenRead>
      }
      onEndReached={showMore}
      onRefresh={sync.syncNow}
    />
  );
}
