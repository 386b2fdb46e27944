import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BandPill } from '@/components/BandPill';
import type { Delivery } from '@/data/tasks/delivery';

const PILLS: Record<Delivery | 'untouched', ComponentProps<typeof BandPill>> = {
  untouched: { label: 'Up to date', icon: 'cloud-check' },
  waiting: { label: 'Waiting to send', icon: 'cloud-upload' },
  sent: { label: 'Sent', icon: 'cloud-check' },
  failed: { label: 'Not sent', icon: 'triangle-alert', tone: 'bad' },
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
