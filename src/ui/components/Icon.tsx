import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon as PaperIcon } from 'react-native-paper';
import { TONES, type ColorRole, type Tone } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/ThemeProvider';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'secondaryText' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <PaperIcon source={name} size={size} color={colors[color]} />
    </View>
  );
}

const BADGE_SHAPES = {
  tile: { edge: 40, borderRadius: RADII.tile, iconSize: 22 },
  disc: { edge: 36, borderRadius: 18, iconSize: 18 },
  hero: { edge: 64, borderRadius: 32, iconSize: 30 },
};

interface IconBadgeProps {
  name: IconName;
  tone?: Tone;
  shape?: keyof typeof BADGE_SHAPES;
}

export function IconBadge({ name, tone = 'neutral', shape = 'tile' }: IconBadgeProps): ReactNode {
  const { edge, borderRadius, iconSize } = BADGE_SHAPES[shape];
  const backgroundColor = useColors()[TONES[tone].container];
  return (
    <View
      style={{
        width: edge,
        height: edge,
        borderRadius,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={iconSize} color={TONES[tone].content} />
    </View>
  );
}
