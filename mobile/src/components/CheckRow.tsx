import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { CARD_PADDING, radius, spacing, TOUCH_SIZE } from '@/theme/metrics';

interface Props {
  title: string;
  subtitle?: string;
  /** A radio is round, and one of a list from which only one is chosen. */
  role?: 'checkbox' | 'radio';
  checked: boolean;
  onToggle: () => void;
}

export function CheckRow({ title, subtitle, role = 'checkbox', checked, onToggle }: Props) {
  const styles = useStyles();

  return (
    <Touchable role={role} aria-checked={checked} onPress={onToggle} style={styles.row}>
      <View style={[styles.box, styles[role], checked && styles.checked]}>
        {checked && <Icon name="check" tone="onAction" size={16} />}
      </View>
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="third">
            {subtitle}
          </Text>
        ) : null}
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
    borderColor: colors.borderStrong,
  },
  checkbox: { borderRadius: spacing.sm },
  radio: { borderRadius: radius.round },
  checked: { borderColor: colors.action, backgroundColor: colors.action },
  texts: { flex: 1 },
}));
