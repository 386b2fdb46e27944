import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BandBody } from '@/components/BandBody';
import { ScreenFrame, type ScreenFrameProps } from '@/components/ScreenFrame';
import { makeStyles } from '@/theme/makeStyles';
import { radius } from '@/theme/metrics';

export interface ScreenProps extends ScreenFrameProps {
  band?: ReactNode;
}

/** A fixed band over a sheet that its child fills: a list, or a state view. */
export function Screen({ band, children, ...frame }: ScreenProps) {
  const styles = useStyles();

  return (
    <ScreenFrame {...frame}>
      <BandBody>{band}</BandBody>
      <View style={styles.sheet}>{children}</View>
    </ScreenFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
}));
