import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { brand } from '@/theme/colors';

interface Props {
  size: number;
}

export function Logo({ size }: Props) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={brand.gold} />
      <Circle cx={33.6} cy={13.6} r={2.8} fill={brand.navy} />
      <G fill="none" stroke={brand.navy} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M37.2 19.3A14 14 0 1 1 27 10.3" strokeWidth={3} />
        <Path d="M18 20l6 11 6-11" strokeWidth={3.4} />
      </G>
    </Svg>
  );
}
