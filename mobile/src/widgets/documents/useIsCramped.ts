import { useWindowDimensions } from 'react-native';

const NARROWEST_ROOMY_SCREEN = 290;

/** Whether large text on a narrow phone leaves a line only a few words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_ROOMY_SCREEN;
}
