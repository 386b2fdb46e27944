import { Banner } from '@/components/Banner';
import type { OutboxEntry } from '@/data/outbox/reads';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { countOf } from '@/utils/countOf';

import { openSync } from '../openSync';

function countUnsent(outbox: OutboxEntry[]): string {
  const documents = outbox.filter((entry) => entry.entity === 'document').length;
  const others = outbox.length - documents;

  if (documents === 0) return countOf(others, 'unsent item');
  if (others === 0) return countOf(documents, 'unsent document');
  return `${countOf(documents, 'unsent document')} and ${countOf(others, 'other item')}`;
}

/** Always there, so that the tasks below it don't move under a thumb when the outbox empties. */
export function UnsentBanner({ outbox }: { outbox: OutboxEntry[] }) {
  const { online } = useSyncStatus();
  const unsent = countUnsent(outbox);
  const failed = outbox.filter((entry) => entry.failed).length;

  if (failed > 0) {
    const message = `${unsent}, ${failed} refused by the office`;
    return <Banner tone="bad" icon="triangle-alert" message={message} onPress={openSync} />;
  }
  if (outbox.length > 0) {
    const message = online ? unsent : `${unsent}, waiting for signal`;
    return <Banner tone="waiting" icon="cloud-upload" message={message} onPress={openSync} />;
  }
  return <Banner tone="good" icon="cloud-check" message="No unsent documents" onPress={openSync} />;
}
