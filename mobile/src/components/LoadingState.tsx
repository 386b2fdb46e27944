import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

interface Props {
  label: string;
}

export function LoadingState({ label }: Props) {
  const colors = useColors();

  return (
    <View accessible aria-busy aria-label={label} style={styles.state}>
      <ActivityIndicator color={colors.text.third} />
      <Text variant="caption" tone="third">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
