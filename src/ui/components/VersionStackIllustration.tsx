import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../theme/ThemeProvider';

/** Three stacked sheets, the top one locked. */
export function VersionStackIllustration({ size = 152 }: { size?: number }): ReactNode {
  const { accentContainer, primary, onPrimary, surface } = useColors();
  const sheet = { x: 46, y: 26, width: 72, height: 94, rx: 9 };
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 152 152">
        <Circle cx={76} cy={76} r={76} fill={accentContainer} />
        <Rect
          {...sheet}
          fill={primary}
          opacity={0.18}
          transform="translate(-17 6) rotate(-12 82 73)"
        />
        <Rect
          {...sheet}
          fill={primary}
          opacity={0.32}
          transform="translate(-8 3) rotate(-5 82 73)"
        />
        <Rect {...sheet} fill={surface} stroke={primary} strokeOpacity={0.45} strokeWidth={1.5} />
        <Path
          d="M60 48h32M60 62h44M60 76h36"
          stroke={primary}
          strokeOpacity={0.3}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle cx={114} cy={112} r={19} fill={primary} />
        <Rect x={106} y={109} width={16} height={12} rx={2.5} fill={onPrimary} />
        <Path
          d="M109.5 110v-3a4.5 4.5 0 0 1 9 0v3"
          fill="none"
          stroke={onPrimary}
          strokeWidth={2.2}
        />
      </Svg>
    </View>
  );
}
