import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorRole;
  iconSize?: number;
  onPress: () => void;
}

export function IconButton({
  icon,
  color = 'text',
  iconSize = 24,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} style={styles.button}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
