import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerTargetProps {
  icon: IconName;
  label: string;
  /** Replaces `label` for screen readers when the visible text is ambiguous. */
  accessibleName?: string;
  detail?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A dashed area that stands for a file or photo that has yet to be picked. */
export function PickerTarget({
  icon,
  label,
  accessibleName = label,
  detail,
  onPress,
  style,
}: PickerTargetProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={[accessibleName, detail]} onPress={onPress} style={[styles.target, style]}>
      <Icon name={icon} size={28} color="primary" />
      <Text variant={detail === undefined ? 'label' : 'emphasis'} color="primary" align="center">
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" align="center">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 12,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
