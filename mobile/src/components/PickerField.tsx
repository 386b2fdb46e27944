import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { radius, spacing, TOUCH_SIZE } from '@/theme/metrics';

interface Props {
  label: string;
  icon: IconName;
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker instead of the keyboard. */
export function PickerField({ label, icon, value, placeholder, onPress }: Props) {
  const styles = useStyles();
  const shown = value ?? placeholder;

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <Touchable aria-label={`${label}: ${shown}`} onPress={onPress} style={styles.frame}>
        <Icon name={icon} tone={value ? 'action' : 'third'} size={18} />
        <Text tone={value ? 'main' : 'third'} style={styles.value}>
          {shown}
        </Text>
        <Icon name="chevron-right" tone="third" size={16} />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  value: { flex: 1 },
}));
