import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { makeStyles } from '@/theme/makeStyles';
import { CARD_PADDING, radius, shadow, spacing } from '@/theme/metrics';

interface Props {
  /** Stands over the rows, and makes the group a raised card. */
  header?: ReactNode;
  children: ReactNode;
}

/** A few rows in one outline. Rows without a known end belong in a `RowList`. */
export function RowGroup({ header, children }: Props) {
  const styles = useStyles();
  const shownRows = Children.toArray(children);

  return (
    <View style={[styles.group, Boolean(header) && styles.raised]}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {Children.map(shownRows, (row, index) => (
        <>
          {index > 0 && <Divider inset />}
          {row}
        </>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: {
    borderRadius: radius.smallCard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  raised: { borderRadius: radius.card, boxShadow: shadow.card },
  header: { gap: spacing.md, padding: CARD_PADDING, paddingBottom: spacing.xs },
}));
