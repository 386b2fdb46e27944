import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BandBody } from '@/components/BandBody';
import { FootSpacer } from '@/components/FootSpacer';
import { FormScrollView } from '@/components/FormScrollView';
import type { ScreenProps } from '@/components/Screen';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useRefreshControl } from '@/components/useRefreshControl';
import { makeStyles } from '@/theme/makeStyles';
import { radius, spacing } from '@/theme/metrics';

const BAND_HEADING_HEIGHT = 48;
const EDGE_CARD_OVERLAP = 44;

interface Props extends ScreenProps {
  /** Shown in the bar once the band's own heading has scrolled away. */
  scrolledTitle?: string;
  /** A card that lies over the band's lower edge. */
  edgeCard?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** For details and forms. The band scrolls with the sheet, to leave room above the keyboard. */
export function ScrollScreen({
  title,
  scrolledTitle,
  band,
  edgeCard,
  onRefresh,
  children,
  ...frame
}: Props) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh, 'onBand');
  const [isPastHeading, setIsPastHeading] = useState(false);

  return (
    <ScreenFrame {...frame} title={isPastHeading ? (scrolledTitle ?? title) : title}>
      <View style={styles.window}>
        <View style={styles.pageBehindBounce} />
        <FormScrollView
          refreshControl={refreshControl}
          onOffsetChange={(offset) => setIsPastHeading(offset > BAND_HEADING_HEIGHT)}
        >
          <BandBody>{band}</BandBody>
          <View style={styles.belowBand}>
            <View style={styles.bandEdge} />
            {edgeCard ? <View style={styles.edgeCard}>{edgeCard}</View> : null}
            <View style={styles.sheet}>{children}</View>
            <FootSpacer />
          </View>
        </FormScrollView>
      </View>
    </ScreenFrame>
  );
}

const roundedTop = { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet };

const useStyles = makeStyles((colors) => ({
  window: { ...roundedTop, flex: 1, overflow: 'hidden' },
  pageBehindBounce: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: '50%',
    backgroundColor: colors.page,
  },
  belowBand: { flexGrow: 1, backgroundColor: colors.page },
  bandEdge: {
    position: 'absolute',
    width: '100%',
    height: EDGE_CARD_OVERLAP,
    backgroundColor: colors.band,
  },
  edgeCard: { paddingHorizontal: spacing.lg, zIndex: 1 },
  sheet: {
    ...roundedTop,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.page,
  },
}));
