import { BandPill } from '@/components/BandPill';
import { useFormat } from '@/hooks/useFormat';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useToday';

import { openSync } from '../openSync';

export function LastSyncPill() {
  const format = useFormat();
  const today = useToday();
  const { lastSyncAt, online, sets } = useSyncStatus();

  function describe(): string {
    if (!lastSyncAt) return 'Not synced yet';
    const day = format.dateOf(lastSyncAt);
    return `Synced ${day === today ? format.time(lastSyncAt) : format.dayAndMonth(day)}`;
  }

  if (online && sets.some((set) => set.state === 'failed')) {
    return (
      <BandPill label={describe()} icon="triangle-alert" tone="highlight" onPress={openSync} />
    );
  }
  return (
    <BandPill label={describe()} icon={online ? 'refresh-cw' : 'wifi-off'} onPress={openSync} />
  );
}
