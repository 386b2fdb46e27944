import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, CHIP_SLOP } from '@/components/Chip';
import { spacing } from '@/theme/metrics';

const NEXT_CHIP_PEEK = 48;

type FilterValue = string | number | null;

interface Props<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One line of chips over a list. It scrolls sideways, out to the edges of the screen. */
export function FilterChips<Value extends FilterValue>({ options, value, onChange }: Props<Value>) {
  const { width: screenWidth } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const rightEdgesRef = useRef(new Map<Value, number>());

  const showSelected = useCallback(() => {
    const rightEdge = rightEdgesRef.current.get(value) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, rightEdge + NEXT_CHIP_PEEK - screenWidth) });
  }, [value, screenWidth]);

  useEffect(showSelected, [showSelected]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <View
          key={String(option.value)}
          onLayout={({ nativeEvent: { layout } }) => {
            rightEdgesRef.current.set(option.value, layout.x + layout.width);
            if (option.value === value) showSelected();
          }}
          style={styles.target}
        >
          <Chip
            label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -CHIP_SLOP },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { paddingVertical: CHIP_SLOP },
});
