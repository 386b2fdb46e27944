import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BandPill } from '@/components/BandPill';
import { Banner } from '@/components/Banner';
import type { OutboxEntry } from '@/data/outbox/reads';
import type { Delivery } from '@/data/tasks/delivery';
import { useAction } from '@/hooks/useAction';
import { useSync } from '@/hooks/useSync';

const PILLS: Record<Delivery | 'untouched', ComponentProps<typeof BandPill>> = {
  untouched: { label: 'Up to date', icon: 'cloud-check' },
  waiting: { label: 'Waiting to send', icon: 'cloud-upload' },
  sent: { label: 'Sent', icon: 'cloud-check' },
  failed: { label: 'Failed to send', icon: 'triangle-alert', tone: 'bad' },
};

// Every pill takes the room of the widest. Otherwise a tick could wrap the line of pills, and move
// the checklist under the rep's thumb.
const WIDEST_PILL = 140;

export function DeliveryPill({ delivery }: { delivery: Delivery | null }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={{ minWidth: WIDEST_PILL * fontScale, alignItems: 'flex-start' }}>
      <BandPill {...PILLS[delivery ?? 'untouched']} />
    </View>
  );
}

export function RefusalBanner({ item }: { item: OutboxEntry }) {
  const sync = useSync();
  const retry = useAction(() => sync.retryItem(item.id));

  return (
    <Banner
      tone="bad"
      icon="triangle-alert"
      title="The office doesn’t have this yet"
      message={item.lastError ?? 'It was refused without a reason.'}
      action={{ label: 'Retry', onPress: retry.run }}
    />
  );
}
