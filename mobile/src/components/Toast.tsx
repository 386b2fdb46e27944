import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '@/components/AboveKeyboard';
import type { Action } from '@/components/action';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/components/useAnnouncement';
import { makeStyles } from '@/theme/makeStyles';
import { radius, shadow, spacing, TOUCH_SIZE } from '@/theme/metrics';

const GLANCE_MS = 3500;
const READ_AND_ACT_MS = 8000;
const FOOTER_CLEARANCE = 84;

const toneIcons = { good: 'check', bad: 'triangle-alert', info: 'info' } as const;

interface Props {
  message: string;
  tone?: keyof typeof toneIcons;
  action?: Action;
  onClose: () => void;
}

/** Floats above the footer of whatever it is rendered after, and closes by itself. */
export function Toast({ message, tone = 'good', action, onClose }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const close = useEffectEvent(onClose);
  const duration = action || tone === 'bad' ? READ_AND_ACT_MS : GLANCE_MS;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => close(), duration);
    return () => clearTimeout(timer);
  }, [message, duration]);

  return (
    <View style={styles.layer}>
      <AboveKeyboard>
        <View
          style={[
            styles.toast,
            !action && styles.untouchable,
            { marginBottom: insets.bottom + FOOTER_CLEARANCE },
          ]}
        >
          <Plate icon={toneIcons[tone]} tone={tone} size="dot" />
          <Text role="alert" variant="rowTitle" tone="onBand" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Touchable
              aria-label={action.label}
              onPress={() => {
                onClose();
                action.onPress();
              }}
              style={styles.action}
            >
              <Text variant="bodyStrong" tone="gold">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </AboveKeyboard>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.smallCard,
    backgroundColor: colors.toast,
    boxShadow: shadow.floating,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
}));
