import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { SectionedList, type ListProps } from '@/components/SectionedList';
import { makeStyles } from '@/theme/makeStyles';
import { radius, spacing } from '@/theme/metrics';

/** A virtualised list of rows. Each row draws its own slice of its section's outline. */
export function RowList<Item>({ renderItem, ...list }: ListProps<Item>) {
  const styles = useStyles();

  return (
    <SectionedList
      {...list}
      renderItem={(item, place) => (
        <View style={[styles.cell, place.isFirst && styles.first, place.isLast && styles.last]}>
          {!place.isFirst && <Divider inset />}
          {renderItem(item, place)}
        </View>
      )}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  cell: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    marginTop: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.smallCard,
    borderTopRightRadius: radius.smallCard,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.smallCard,
    borderBottomRightRadius: radius.smallCard,
  },
}));
