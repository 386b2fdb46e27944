import { use } from 'react';
import { View } from 'react-native';

import { CoveredFootContext } from '@/components/ScreenFrame';

/** Ends scrolling content, so that its last item can rise clear of whatever lies over the foot. */
export function FootSpacer() {
  return <View style={{ height: use(CoveredFootContext) }} />;
}
