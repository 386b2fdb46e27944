import type { IconName } from '@/components/icons';
import type { Tone } from '@/theme/colors';
import type { Shelf } from '@/data/stock/shelves';

export const shelfLooks: Record<Shelf, { title: string; icon: IconName; tone: Tone }> = {
  runOut: { title: 'Run out', icon: 'package-open', tone: 'bad' },
  goods: { title: 'Goods', icon: 'package', tone: 'action' },
  packaging: { title: 'Packaging', icon: 'boxes', tone: 'info' },
};
