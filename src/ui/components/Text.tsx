import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { TEXT_STYLES } from '../theme/metrics';
import { useColors } from '../theme/ThemeProvider';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorRole;
  align?: 'center';
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color,
  align,
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const colorRole = color ?? (variant === 'secondary' ? 'secondaryText' : 'text');
  return (
    <NativeText
      {...props}
      style={[
        TEXT_STYLES[variant],
        fill ? styles.fill : styles.shrink,
        { color: colors[colorRole], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
});
