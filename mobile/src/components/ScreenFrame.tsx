import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '@/components/AboveKeyboard';
import { BandBar, type BandBarProps } from '@/components/BandBar';
import { FLOATING_BUTTON_HEIGHT } from '@/components/FloatingButton';
import { TopOverlayContext } from '@/components/OverlayHost';
import { ToastClearance, ToastClearanceContext } from '@/components/ToastClearance';
import { makeStyles } from '@/theme/makeStyles';
import { spacing } from '@/theme/metrics';

export interface ScreenFrameProps extends BandBarProps {
  /** Stays above the home bar and the keyboard. */
  footer?: ReactNode;
  floating?: ReactNode;
  children: ReactNode;
}

/** How much of the foot of the content lies under the home bar and the floating button. */
export const CoveredFootContext = createContext(0);

/** What `Screen` and `ScrollScreen` share: safe areas, the keyboard, the bar and the footer. */
export function ScreenFrame({ footer, floating, children, ...bar }: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = use(TopOverlayContext) !== null;
  const reportClearance = use(ToastClearanceContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const underHomeBar = footer ? 0 : insets.bottom;
  const floatingBottom = underHomeBar + spacing.lg;
  const coveredFoot = floating ? floatingBottom + FLOATING_BUTTON_HEIGHT : underHomeBar;

  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <AboveKeyboard>
        <View style={[styles.body, { paddingTop: insets.top }]}>
          <BandBar {...bar} />
          <CoveredFootContext value={coveredFoot}>{children}</CoveredFootContext>
          {floating ? (
            <View style={[styles.floating, { bottom: floatingBottom }]}>{floating}</View>
          ) : null}
        </View>
        {footer ? (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        ) : null}
      </AboveKeyboard>
      {reportClearance && !isCovered && (
        <ToastClearance
          height={coveredFoot + (footer ? footerHeight : 0)}
          report={reportClearance}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1, backgroundColor: colors.band },
  floating: { position: 'absolute', right: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
