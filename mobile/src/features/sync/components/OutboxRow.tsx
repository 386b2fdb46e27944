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
  const isSetBack = entry.failed || (online && entry.lastError !== null);
  const nextTry = !entry.failed && retryAt && `Next try at ${format.time(retryAt)}`;

  if (!isSetBack) {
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
      subtitle={[entry.subtitle, entry.lastError, nextTry].filter(Boolean).join('\n')}
      subtitleTone={entry.failed ? 'bad' : 'third'}
      action={{ label: 'Retry', onPress: retry.run }}
      onPress={onPress}
    />
  );
}
