import { useNavigation } from 'expo-router';
import { createContext, useCallback, useEffect, useState, type PropsWithChildren } from 'react';

/** The id of the overlay on top of this screen, or `null` while nothing covers it. */
export const TopOverlayContext = createContext<string | null>(null);

/** Puts an overlay on top, and returns the function that takes it away again. */
export const AddOverlayContext = createContext<((id: string) => () => void) | null>(null);

/** Wraps each screen of the stack, and keeps track of the overlays that are open over it. */
export function OverlayHost({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const [openIds, setOpenIds] = useState<string[]>([]);
  const topId = openIds[0] ?? null;

  const addOverlay = useCallback((id: string) => {
    setOpenIds((ids) => [id, ...ids]);
    return () => setOpenIds((ids) => ids.filter((other) => other !== id));
  }, []);

  // On iOS a swipe would leave the screen and take a half-filled sheet with it.
  useEffect(() => {
    if (topId === null) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, topId]);

  return (
    <AddOverlayContext value={addOverlay}>
      <TopOverlayContext value={topId}>{children}</TopOverlayContext>
    </AddOverlayContext>
  );
}
