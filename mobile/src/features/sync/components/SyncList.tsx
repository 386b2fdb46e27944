import { Banner } from '@/components/Banner';
import { RowList } from '@/components/RowList';
import type { ListSection } from '@/components/SectionedList';
import { SectionHeading } from '@/components/SectionHeading';
import { readUnsettledRejections, type DocumentSummary } from '@/data/documents/lists';
import { readOutbox, type OutboxEntry } from '@/data/outbox/reads';
import type { Db } from '@/db/database';
import { useRead } from '@/hooks/useRead';
import { useSync } from '@/hooks/useSync';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { DataSetRows } from '@/widgets/sync/DataSetRows';
import { WhenRead } from '@/widgets/WhenRead';

import { EmptyOutbox } from './EmptyOutbox';
import { OutboxRow } from './OutboxRow';
import { RejectedRow } from './RejectedRow';

async function readUnfinished(db: Db) {
  const entries = await readOutbox(db);
  const failed = entries.filter((entry) => entry.failed);

  return {
    stuck: [...failed, ...(await readUnsettledRejections(db))],
    waiting: entries.filter((entry) => !entry.failed),
    hasUnsent: entries.length > 0,
  };
}

export function SyncList({ onPressEntry }: { onPressEntry: (entry: OutboxEntry) => void }) {
  const read = useRead(['unfinished'], readUnfinished);
  const { stuck = [], waiting = [], hasUnsent } = read.data ?? {};

  const sections: ListSection<OutboxEntry | DocumentSummary>[] = [
    {
      key: 'stuck',
      heading: {
        icon: 'triangle-alert',
        tone: 'bad',
        title: 'Needs your attention',
        detail: stuck.length,
      },
      data: stuck,
    },
    {
      key: 'waiting',
      heading: { icon: 'cloud-upload', tone: 'waiting', title: 'Outbox', detail: waiting.length },
      data: waiting,
    },
  ];

  return (
    <RowList
      header={<FromTheOffice />}
      sections={sections}
      keyOf={(item) => item.id}
      renderItem={(item) =>
        'entity' in item ? (
          <OutboxRow entry={item} onPress={() => onPressEntry(item)} />
        ) : (
          <RejectedRow document={item} />
        )
      }
      empty={null}
      footer={
        !hasUnsent && (
          <WhenRead read={read} subject="The outbox">
            <EmptyOutbox />
          </WhenRead>
        )
      }
    />
  );
}

function FromTheOffice() {
  const sync = useSync();
  const { online, sets, sentItems } = useSyncStatus();
  const done = sets.filter((set) => set.state === 'done');

  return (
    <>
      <SectionHeading
        icon="cloud-download"
        title="From the office"
        detail={online ? `${done.length} of ${sets.length}` : undefined}
      />
      <DataSetRows />
      {online && sentItems.state === 'failed' && (
        <Banner
          tone="bad"
          icon="triangle-alert"
          message={`Your sent documents could not be checked. ${sentItems.error}`}
          action={{ label: 'Retry', onPress: () => sync.retrySet(sentItems.name) }}
        />
      )}
    </>
  );
}
