import { useContext, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { TEXT_STYLES } from '../theme/metrics';
import { useColors } from '../theme/ThemeProvider';
import { TextSizeFactorContext } from './LimitedFontScale';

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
  const sizeFactor = useContext(TextSizeFactorContext);
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const colorRole = color ?? (variant === 'secondary' ? 'secondaryText' : 'text');
  return (
    <NativeText
      lineBreakStrategyIOS="standard"
      {...props}
      style={[
        TEXT_STYLES[variant],
        { fontSize: fontSize * sizeFactor, lineHeight: lineHeight * sizeFactor },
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
