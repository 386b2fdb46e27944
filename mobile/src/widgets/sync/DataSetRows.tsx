import { StyleSheet, View } from 'react-native';

import { Plate } from '@/components/Plate';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useSync } from '@/hooks/useSync';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { SetProgress } from '@/sync/status';

const marks = {
  waiting: { icon: 'clock', tone: 'neutral' },
  pulling: { icon: 'refresh-cw', tone: 'action' },
  done: { icon: 'check', tone: 'good' },
  failed: { icon: 'x', tone: 'bad' },
} as const;

/** How each data set stands, with Retry on those that failed. */
export function DataSetRows() {
  const { online, sets } = useSyncStatus();

  if (!online) {
    return (
      <RowGroup>
        <Row
          leading={<Plate icon="wifi-off" tone="neutral" />}
          title="Waiting for signal"
          subtitle="Keep working. Syncing starts by itself when the signal is back."
        />
      </RowGroup>
    );
  }

  return (
    <RowGroup>
      {sets.map((set) =>
        set.state === 'failed' ? (
          <FailedRow key={set.name} set={set} />
        ) : (
          <ProgressRow key={set.name} set={set} />
        ),
      )}
    </RowGroup>
  );
}

function FailedRow({ set }: { set: SetProgress }) {
  const sync = useSync();

  return (
    <Row
      leading={<Plate {...marks.failed} size="dot" />}
      title={set.label}
      subtitle={set.error}
      subtitleTone="bad"
      action={{ label: 'Retry', onPress: () => sync.retrySet(set.name) }}
    />
  );
}

function ProgressRow({ set: { label, state, received, total } }: { set: SetProgress }) {
  const format = useFormat();
  const isDownloading = state === 'pulling' && total > 0;

  function describe(): string {
    if (isDownloading) return `${format.number(received)} of ${format.number(total)}`;
    if (state === 'pulling') return 'Checking…';
    if (state === 'waiting') return 'Waiting';
    return received > 0 ? `${format.number(received)} updated` : 'Up to date';
  }

  return (
    <Row
      leading={<Plate {...marks[state]} size="dot" />}
      title={label}
      trailing={
        <View style={styles.progress}>
          <Text variant="caption" tone="third" align="right">
            {describe()}
          </Text>
          {isDownloading && (
            <ProgressBar
              label={label}
              total={total}
              parts={[{ value: received, tone: 'action' }]}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  progress: { minWidth: 80, gap: 2 },
});
