import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { Cluster } from '@/components/Cluster';
import { Tile } from '@/components/Tile';

const TILES = [
  { icon: 'store', label: 'Customers', route: '/customers' },
  { icon: 'list-checks', label: 'Tasks', route: '/tasks' },
  { icon: 'file-text', label: 'Documents', route: '/documents' },
  { icon: 'package', label: 'Stock', route: '/stock' },
  { icon: 'wallet', label: 'Cash', route: '/cash' },
  { icon: 'file-chart-column', label: 'Day report', route: '/reports/day' },
  { icon: 'refresh-cw', label: 'Sync', route: '/sync' },
  { icon: 'settings', label: 'Settings', route: '/settings' },
] as const;

// Left to wrap by themselves, three to a line would leave the last line uneven.
const WIDE_ROWS = [TILES.slice(0, 4), TILES.slice(4)];
const NARROW_ROWS = [TILES.slice(0, 2), TILES.slice(2, 4), TILES.slice(4, 6), TILES.slice(6)];
const WIDTH_FOR_FOUR = 360;
const WIDTH_FOR_LABELS_BESIDE_ICONS = 270;

export function HomeTiles({ unsent }: { unsent?: number }) {
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  const isNarrow = room < WIDTH_FOR_FOUR;
  const rows = isNarrow ? NARROW_ROWS : WIDE_ROWS;

  return rows.map((row, index) => (
    <Cluster key={index}>
      {row.map(({ icon, label, route }) => (
        <Tile
          key={route}
          icon={icon}
          label={label}
          low={isNarrow && room >= WIDTH_FOR_LABELS_BESIDE_ICONS}
          count={route === '/sync' ? unsent : 0}
          onPress={() => router.navigate(route)}
        />
      ))}
    </Cluster>
  ));
}
