import { use, useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '@/components/AboveKeyboard';
import { FormScrollView } from '@/components/FormScrollView';
import { Overlay } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { DismissToastContext } from '@/components/Toast';
import { makeStyles } from '@/theme/makeStyles';
import { radius, spacing } from '@/theme/metrics';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays in sight while the rest scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Open for as long as it is rendered. Render it after its screen, not inside it. */
export function BottomSheet({ title, subtitle, onClose, footer, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dismissToast = use(DismissToastContext);

  // A toast that is still up would lie over the sheet's answers.
  useEffect(dismissToast, [dismissToast]);

  return (
    <Overlay onClose={onClose}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={() => onClose()}
        style={styles.scrim}
      />
      <AboveKeyboard>
        <View
          style={[
            styles.sheet,
            { marginTop: insets.top + spacing.sm, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.handle} />
          <FormScrollView>
            <View style={styles.content}>
              <View>
                <Text role="heading" variant="title">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" tone="third">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {children}
            </View>
          </FormScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </AboveKeyboard>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
