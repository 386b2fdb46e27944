import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

interface Props {
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the screen that it is rendered beside. It is a plain view rather than a `Modal`, because
 * iOS drops a modal that opens while another is open or still closing.
 */
export function Overlay({ onClose, children }: Props) {
  const isFocused = useIsFocused();
  const close = useEffectEvent(onClose);

  // Android asks the newest listener first, so Back closes the topmost overlay.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, [isFocused]);

  return (
    <View role="dialog" aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
