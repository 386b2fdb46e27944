import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/action';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/icons';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Names the next step. */
  message: string;
  action?: Action & { icon?: IconName; busy?: boolean };
}

export function EmptyState({ icon, tone, title, message, action }: Props) {
  return (
    <View style={styles.state}>
      <Plate icon={icon} tone={tone} size="hero" />
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text tone="second" align="center">
          {message}
        </Text>
      </View>
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="secondary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  texts: { width: '100%', maxWidth: 300, gap: spacing.xs },
  action: { minWidth: 160 },
});
