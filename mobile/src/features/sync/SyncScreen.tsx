import { BandPill } from '@/components/BandPill';
import { Button } from '@/components/Button';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import type { ListSection } from '@/components/SectionedList';
import { SectionHeading } from '@/components/SectionHeading';
import { readOutbox, type OutboxEntry } from '@/data/outbox/reads';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useSync } from '@/hooks/useSync';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import { DataSetRows } from '@/widgets/sync/DataSetRows';

import { EmptyOutbox } from './components/EmptyOutbox';
import { OutboxRow } from './components/OutboxRow';

function sectionsOf(entries: OutboxEntry[]): ListSection<OutboxEntry>[] {
  const failed = entries.filter((entry) => entry.failed);
  const waiting = entries.filter((entry) => !entry.failed);

  return [
    {
      key: 'failed',
      heading: {
        icon: 'triangle-alert',
        tone: 'bad',
        title: 'Needs your attention',
        detail: failed.length,
      },
      data: failed,
    },
    {
      key: 'waiting',
      heading: { icon: 'cloud-upload', tone: 'waiting', title: 'Outbox', detail: waiting.length },
      data: waiting,
    },
  ];
}

export function SyncScreen() {
  const sync = useSync();
  const format = useFormat();
  const today = useToday();
  const { lastSyncAt, online, running, sets } = useSyncStatus();
  const outbox = useRead(['outbox'], (db) => readOutbox(db));
  const setsDone = sets.filter((set) => set.state === 'done').length;

  function describeLastSync(): string {
    if (!lastSyncAt) return 'Not synced yet';
    const day = format.dateOf(lastSyncAt);
    const time = format.time(lastSyncAt);
    return day === today
      ? `Last synced at ${time}`
      : `Last synced ${format.dayAndMonth(day)}, ${time}`;
  }

  return (
    <Screen
      title="Sync"
      subtitle={describeLastSync()}
      actions={
        online ? (
          <BandPill icon="wifi" label="Online" />
        ) : (
          <BandPill icon="wifi-off" label="Offline" />
        )
      }
      footer={<Button label="Sync now" icon="refresh-cw" busy={running} onPress={sync.syncNow} />}
    >
      <RowList
        header={
          <>
            <SectionHeading
              icon="cloud-download"
              title="From the office"
              detail={`${setsDone} of ${sets.length}`}
            />
            <DataSetRows />
          </>
        }
        sections={sectionsOf(outbox.data ?? [])}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => <OutboxRow entry={entry} />}
        empty={<EmptyOutbox read={outbox} />}
      />
    </Screen>
  );
}
