import { useState } from 'react';
import { RefreshControl } from 'react-native';

import type { TextTone } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

/** Pull to refresh that spins only for the pull itself, never for work begun elsewhere. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined, tone: TextTone) {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
      }}
      tintColor={colors.text[tone]}
      colors={[colors.text.action]}
      progressBackgroundColor={colors.card}
    />
  );
}
