import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { CARD_PADDING, spacing, TOUCH_SIZE } from '@/theme/metrics';

interface Props {
  title: string;
  subtitle: string;
  checked: boolean;
  onToggle: () => void;
}

/** A row of a list from which several can be chosen. */
export function CheckRow({ title, subtitle, checked, onToggle }: Props) {
  const styles = useStyles();

  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={onToggle} style={styles.row}>
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" tone="onAction" size={16} />}
      </View>
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" tone="third">
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
  },
  box: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: spacing.sm,
    borderColor: colors.borderStrong,
  },
  checked: { borderColor: colors.action, backgroundColor: colors.action },
  texts: { flex: 1 },
}));
