import { StyleSheet, View } from 'react-native';

import { SectionedList, type ListProps } from '@/components/SectionedList';
import { spacing } from '@/theme/metrics';

/** A virtualised list whose items are cards. */
export function CardList<Item>({ renderItem, ...list }: ListProps<Item>) {
  return (
    <SectionedList
      {...list}
      renderItem={(item, place) => <View style={styles.cell}>{renderItem(item, place)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingTop: spacing.md },
});
