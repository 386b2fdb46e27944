import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { CARD_PADDING, spacing, TOUCH_SIZE } from '@/theme/metrics';

interface Props {
  name: string;
  details: ReactNode;
  onPress: () => void;
  /** The controls at its end. */
  children: ReactNode;
}

/** A line without prices, slim enough for a list of the whole van. */
export function ItemRow({ name, details, onPress, children }: Props) {
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.texts}>
        <Text variant="rowTitle">{name}</Text>
        <View style={styles.details}>{details}</View>
      </Touchable>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: CARD_PADDING,
  },
  texts: { flexGrow: 1, flexBasis: 100, paddingVertical: spacing.xs },
  controls: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: {
    minHeight: 21,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
