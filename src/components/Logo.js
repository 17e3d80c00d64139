import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../constants/colors';

export function Logo({ size = 64 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={colors.ink} />
      <Path
        d="M13 27l9 17 9-14 7 14 13-25"
        fill="none"
        stroke={colors.gold}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
