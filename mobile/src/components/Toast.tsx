import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '@/components/AboveKeyboard';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { makeStyles } from '@/theme/makeStyles';
import { radius, shadow, spacing } from '@/theme/metrics';

const FOOTER_CLEARANCE = 84;

const toneIcons = { good: 'check', bad: 'triangle-alert' } as const;

interface Props {
  /** Stay mounted with `null`: only a mounted layer learns where the keyboard is. */
  message: string | null;
  tone: keyof typeof toneIcons;
}

/** Floats above the footer of whatever it is rendered after, and lets every touch through. */
export function Toast({ message, tone }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <View style={styles.layer}>
      <AboveKeyboard>
        {message !== null && (
          <View style={[styles.toast, { marginBottom: insets.bottom + FOOTER_CLEARANCE }]}>
            <Plate icon={toneIcons[tone]} tone={tone} size="dot" />
            <Text role="alert" variant="rowTitle" tone="onBand" style={styles.message}>
              {message}
            </Text>
          </View>
        )}
      </AboveKeyboard>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  toast: {
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.smallCard,
    backgroundColor: colors.toast,
    boxShadow: shadow.floating,
  },
  message: { flex: 1 },
}));
