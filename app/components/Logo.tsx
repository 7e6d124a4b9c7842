import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { colorsByScheme } from '../theme';

// The mark has the same colors in both schemes.
const { primary, onPrimary, success } = colorsByScheme.dark;

export function Logo({ size = 64 }: { size?: number }): ReactElement {
  return (
    <View accessible role="img" aria-label="Lintel">
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={primary} />
        <Rect x={13} y={15} width={38} height={8} rx={2.5} fill={onPrimary} />
        <Rect x={17} y={26} width={7} height={24} rx={2.5} fill={onPrimary} />
        <Rect x={40} y={26} width={7} height={24} rx={2.5} fill={onPrimary} />
        <Circle cx={32} cy={38} r={4} fill={success} />
      </Svg>
    </View>
  );
}
