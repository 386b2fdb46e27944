import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AboveKeyboard } from '@/components/AboveKeyboard';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { ToastClearanceContext } from '@/components/ToastClearance';
import { useAnnouncement } from '@/components/useAnnouncement';
import { makeStyles } from '@/theme/makeStyles';
import { radius, shadow, spacing } from '@/theme/metrics';

const toneIcons = { good: 'check', bad: 'triangle-alert' } as const;

export const DismissToastContext = createContext(() => {});

interface Props {
  /** Stay mounted with `null`: only a mounted layer learns where the keyboard is. */
  message: string | null;
  tone: keyof typeof toneIcons;
  onDismiss: () => void;
  children: ReactNode;
}

/** Floats above the footer of the screen in front, and lets every touch through. */
export function Toast({ message, tone, onDismiss, children }: Props) {
  const styles = useStyles();
  const [clearance, setClearance] = useState(0);
  useAnnouncement(message);

  return (
    <ToastClearanceContext value={setClearance}>
      <DismissToastContext value={onDismiss}>{children}</DismissToastContext>
      <View style={styles.layer}>
        <AboveKeyboard>
          {message !== null && (
            <View style={[styles.toast, { marginBottom: clearance + spacing.md }]}>
              <Plate icon={toneIcons[tone]} tone={tone} size="dot" />
              <Text role="alert" variant="rowTitle" tone="onBand" style={styles.message}>
                {message}
              </Text>
            </View>
          )}
        </AboveKeyboard>
      </View>
    </ToastClearanceContext>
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
