import { useWindowDimensions } from 'react-native';

const SHORTEST_TALL_SCREEN = 700;

/** On a short screen the band is drawn tighter, to leave the sheet its room. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORTEST_TALL_SCREEN;
}
