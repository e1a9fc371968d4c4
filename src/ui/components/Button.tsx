import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import type { ColorRole } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { useColors } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BUTTON_COLORS = {
  primary: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'accentContainer', content: 'accentText' },
  destructive: { container: 'error', content: 'onError' },
  disabled: { container: 'neutralContainer', content: 'secondaryText' },
} satisfies Record<string, { container: ColorRole; content: ColorRole }>;

interface TextButtonProps {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends TextButtonProps {
  icon?: IconName;
  variant?: 'primary' | 'tonal' | 'destructive';
  isDisabled?: boolean;
  isBusy?: boolean;
  isLarge?: boolean;
}

/** Unlike Paper's button, it wraps its label, which enlarged text needs. */
export function Button(props: ButtonProps): ReactNode {
  const { label, icon, variant = 'primary', isDisabled, isBusy, onPress } = props;
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const { container, content } = BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, props.isLarge && styles.large, { backgroundColor: colors[container] }]}
    >
      <Row style={[styles.buttonContent, isBusy && styles.hidden]}>
        {icon && (props.isLarge || !isCompact) && <Icon name={icon} size={20} color={content} />}
        <Text variant="emphasis" color={content} align="center">
          {label}
        </Text>
      </Row>
      {isBusy && <ActivityIndicator color={colors[content]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

export function TextButton({ label, onPress }: TextButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.textButton}>
      <Text variant="emphasis" color="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap align="stretch">
      {Children.map(children, (button) => button && <View style={styles.rowItem}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  large: { minHeight: 56, paddingHorizontal: 20, borderRadius: RADII.card },
  buttonContent: { justifyContent: 'center' },
  hidden: { opacity: 0 },
  textButton: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADII.tile,
  },
  rowItem: { flexGrow: 1, flexShrink: 1, minWidth: '47%' },
});
