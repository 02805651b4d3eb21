import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/src/theme';

export function Logo({ size = 40 }: { size?: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={colors.brand} />
        <Path d="M23 64a25 25 0 0 1 50 0z" fill={colors.accent} />
        <Rect x={45} y={31} width={6} height={10} fill={colors.accent} />
        <Rect x={40} y={27} width={16} height={6} rx={3} fill={colors.accent} />
        <Rect x={18} y={67} width={60} height={7} rx={3.5} fill={colors.onBrand} />
        <Path
          d="M18 42a37 37 0 0 1 10-11M78 42a37 37 0 0 0-10-11"
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
