import { createContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

export const IsDarkContext = createContext(false);

/** Follows the phone's scheme once, which spares every text and icon a listener of its own. */
export function SchemeProvider({ children }: PropsWithChildren) {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>;
}
