import { BandSelect } from '@/components/BandSelect';
import { Cluster } from '@/components/Cluster';

import type { DraftPartProps } from '../types';

export function PackagingBand({ draft, onOpen }: DraftPartProps) {
  return (
    <Cluster>
      <BandSelect
        wide
        label="Customer"
        value={draft.buyer?.name ?? 'Choose'}
        onPress={() => onOpen('customer')}
      />
    </Cluster>
  );
}
