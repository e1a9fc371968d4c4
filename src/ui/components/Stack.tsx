import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface ColumnProps extends ViewProps {
  gap?: number;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  align?: 'flex-start' | 'center' | 'stretch';
}

export function Column({ gap, fill, align, style, ...props }: ColumnProps): ReactNode {
  return (
    <View
      {...props}
      style={[{ rowGap: gap, columnGap: gap, alignItems: align }, fill && styles.fill, style]}
    />
  );
}

interface RowProps extends ColumnProps {
  /** Continues on a new line when the children do not fit. */
  wrap?: boolean;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
}

export function Row({
  gap = 8,
  align = 'center',
  wrap,
  spread,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between', rowGap: 4 },
});
