import { useState } from 'react';

import { BandPill } from '@/components/BandPill';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import type { OutboxEntry } from '@/data/outbox/reads';
import { useFormat } from '@/hooks/useFormat';
import { useSync } from '@/hooks/useSync';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useToday';

import { FailedItemSheet } from './components/FailedItemSheet';
import { SyncList } from './components/SyncList';
import { openEntry } from './entities';

export function SyncScreen() {
  const sync = useSync();
  const format = useFormat();
  const today = useToday();
  const { lastSyncAt, online, running } = useSyncStatus();
  const [failedEntry, setFailedEntry] = useState<OutboxEntry | null>(null);

  function describeLastSync(): string {
    if (!lastSyncAt) return 'Not synced yet';
    const day = format.dateOf(lastSyncAt);
    const time = format.time(lastSyncAt);
    return day === today
      ? `Last synced at ${time}`
      : `Last synced ${format.dayAndMonth(day)}, ${time}`;
  }

  return (
    <>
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
        <SyncList
          onPressEntry={(entry) => (entry.failed ? setFailedEntry(entry) : openEntry(entry))}
        />
      </Screen>
      {failedEntry && <FailedItemSheet entry={failedEntry} onClose={() => setFailedEntry(null)} />}
    </>
  );
}
