import { View } from 'react-native';

import { makeStyles } from '@/theme/makeStyles';
import { CARD_PADDING } from '@/theme/metrics';

interface Props {
  /** Between rows, the line starts and ends where their content does. */
  inset?: boolean;
}

export function Divider({ inset }: Props) {
  const styles = useStyles();

  return <View style={[styles.line, inset && styles.inset]} />;
}

const useStyles = makeStyles((colors) => ({
  line: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: CARD_PADDING },
}));
