import { createContext, use, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { CoveredFootContext } from '@/components/ScreenFrame';
import { spacing } from '@/theme/metrics';

/** A field hands in its view while it has the focus, and `null` when it loses it. */
export const KeepInViewContext = createContext<((field: View | null) => void) | null>(null);

interface Props {
  refreshControl?: ScrollViewProps['refreshControl'];
  onOffsetChange?: (offset: number) => void;
  children: ReactNode;
}

/** Keeps the focused field and its error in sight as the keyboard opens and as the field grows. */
export function FormScrollView({ refreshControl, onOffsetChange, children }: Props) {
  const clearance = use(CoveredFootContext) + spacing.md;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  const keepInView = useCallback(
    (field: View | null) => {
      fieldRef.current = field;
      if (!field || !contentRef.current) return;

      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const neededOffset = top + height + clearance - viewportRef.current.height;
        if (neededOffset > viewportRef.current.offset) {
          scrollRef.current?.scrollTo({ y: neededOffset });
        }
      });
    },
    [clearance],
  );

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      alwaysBounceVertical={refreshControl !== undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
        onOffsetChange?.(nativeEvent.contentOffset.y);
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        keepInView(fieldRef.current);
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.grow}>
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
