import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { CARD_PADDING, radius, shadow, spacing } from '@/theme/metrics';

interface Props {
  variant?: 'raised' | 'outlined' | 'recessed';
  onPress?: () => void;
  children: ReactNode;
}

export function Card({ variant = 'raised', onPress, children }: Props) {
  const styles = useStyles();
  const Box = onPress ? Touchable : View;

  return (
    <Box onPress={onPress} style={[styles.card, styles[variant]]}>
      {children}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: CARD_PADDING,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  raised: { borderRadius: radius.card, boxShadow: shadow.card },
  outlined: { borderRadius: radius.smallCard },
  recessed: {
    gap: spacing.xs,
    borderRadius: radius.smallCard,
    borderColor: colors.recessed,
    backgroundColor: colors.recessed,
  },
}));
