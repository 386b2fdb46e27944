import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/action';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { TextTone } from '@/theme/colors';
import { CARD_PADDING, spacing, TOUCH_SIZE } from '@/theme/metrics';

interface Props {
  title: string;
  titleTone?: TextTone;
  subtitle?: string | null;
  subtitleTone?: TextTone;
  leading?: ReactNode;
  /** Stacked at the right edge. A pressable row without it ends in a chevron. */
  trailing?: ReactNode;
  /** A small button of its own, which a screen reader reaches apart from the row. */
  action?: Action;
  onPress?: () => void;
}

export function Row({
  title,
  titleTone,
  subtitle,
  subtitleTone = 'third',
  leading,
  trailing,
  action,
  onPress,
}: Props) {
  const Box = onPress ? Touchable : View;

  return (
    <View style={styles.row}>
      <Box accessible onPress={onPress} style={styles.content}>
        {leading}
        <View style={styles.columns}>
          <View style={styles.texts}>
            <Text variant="rowTitle" tone={titleTone} numberOfLines={3}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone={subtitleTone}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
        {onPress && !trailing && !action && <Icon name="chevron-right" tone="third" size={16} />}
      </Box>
      {action && (
        <View style={styles.action}>
          <PillButton {...action} accessibilityLabel={`${action.label} ${title}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
  },
  // A trailing amount too wide to leave the texts their room drops below them.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  trailing: { maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
  action: { justifyContent: 'center', paddingRight: CARD_PADDING },
});
