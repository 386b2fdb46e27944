import { router } from 'expo-router';

import { Banner } from '@/components/Banner';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { countOf } from '@/utils/countOf';

function openSync() {
  router.navigate('/sync');
}

/** Always there, so that the tasks below it don't move under a thumb when the outbox empties. */
export function UnsentBanner({ unsent, failed }: { unsent: number; failed: number }) {
  const { online } = useSyncStatus();
  const items = countOf(unsent, 'unsent item');

  if (failed > 0) {
    const message = `${items}, ${failed} refused by the office`;
    return <Banner tone="bad" icon="triangle-alert" message={message} onPress={openSync} />;
  }
  if (unsent > 0) {
    const message = online ? items : `${items}, waiting for signal`;
    return <Banner tone="waiting" icon="cloud-upload" message={message} onPress={openSync} />;
  }
  return <Banner tone="good" icon="cloud-check" message="No unsent items" onPress={openSync} />;
}
