import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { readCashEntry } from '@/data/cash/reads';
import { useRead } from '@/hooks/useRead';
import { WhenRead } from '@/widgets/WhenRead';

import { EntryDetail } from './components/EntryDetail';

export function CashEntryScreen({ id }: { id: string }) {
  const read = useRead(['cashEntry', id], (db) => readCashEntry(db, id));
  if (read.data) return <EntryDetail entry={read.data} />;

  return (
    <Screen title="Cash">
      <WhenRead read={read} subject="The entry">
        <EmptyState
          icon="search-x"
          title="This entry is not on your phone"
          message="A phone downloads your last 90 days. The office has the older ones."
          action={{ label: 'See your cash', onPress: () => router.dismissTo('/cash') }}
        />
      </WhenRead>
    </Screen>
  );
}
