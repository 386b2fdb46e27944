import { router } from 'expo-router';

import { Cluster } from '@/components/Cluster';
import { Tile } from '@/components/Tile';

export function HomeTiles({ unsent }: { unsent?: number }) {
  return (
    <>
      <Cluster>
        <Tile icon="store" label="Customers" onPress={() => router.navigate('/customers')} />
        <Tile icon="list-checks" label="Tasks" onPress={() => router.navigate('/tasks')} />
        <Tile icon="file-text" label="Documents" onPress={() => router.navigate('/documents')} />
      </Cluster>
      <Cluster>
        <Tile
          icon="refresh-cw"
          label="Sync"
          count={unsent}
          onPress={() => router.navigate('/sync')}
        />
        <Tile icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
      </Cluster>
    </>
  );
}
