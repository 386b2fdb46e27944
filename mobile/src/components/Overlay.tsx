import { useIsFocused } from 'expo-router';
import { use, useEffect, useEffectEvent, useId, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { AddOverlayContext, TopOverlayContext } from '@/components/OverlayHost';

interface Props {
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the screen that it is rendered after. It is a plain view rather than a `Modal`, because
 * iOS drops a modal that opens while another is open or still closing.
 */
export function Overlay({ onClose, children }: Props) {
  const id = useId();
  const addOverlay = use(AddOverlayContext);
  const topId = use(TopOverlayContext) ?? id;
  useAndroidBack(onClose);

  useLayoutEffect(() => {
    // An open keyboard belongs to a field that is about to be covered.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    return addOverlay?.(id);
  }, [addOverlay, id]);

  return (
    <View
      role="dialog"
      aria-hidden={topId !== id}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <TopOverlayContext value={null}>{children}</TopOverlayContext>
    </View>
  );
}

/** Android asks the newest listener first, so Back closes the topmost overlay. */
function useAndroidBack(onBack: () => void) {
  const isFocused = useIsFocused();
  const goBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [isFocused]);
}
