import { Badge } from '@/components/Badge';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import type { OutboxEntry } from '@/data/outbox/reads';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useSync } from '@/hooks/useSync';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { entities } from '../entities';

export function OutboxRow({ entry, onPress }: { entry: OutboxEntry; onPress: () => void }) {
  const sync = useSync();
  const format = useFormat();
  const { online, retryAt } = useSyncStatus();
  const retry = useAction(() => sync.retryItem(entry.id));
  const { icon } = entities[entry.entity];

  function describeSetback(): (string | null)[] {
    if (entry.failed) return [entry.lastError];
    if (!online) return ['Waiting for signal'];
    return [entry.lastError, retryAt && `Next try at ${format.time(retryAt)}`];
  }

  if (!entry.lastError) {
    return (
      <Row
        leading={<Plate icon={icon} tone="neutral" />}
        title={entry.title}
        subtitle={entry.subtitle}
        trailing={<Badge label="Waiting" />}
        onPress={onPress}
      />
    );
  }

  return (
    <Row
      leading={<Plate icon={icon} tone={entry.failed ? 'bad' : 'waiting'} />}
      title={entry.title}
      subtitle={[entry.subtitle, ...describeSetback()].filter(Boolean).join('\n')}
      subtitleTone={entry.failed ? 'bad' : 'third'}
      action={{ label: 'Retry', onPress: retry.run }}
      onPress={onPress}
    />
  );
}
