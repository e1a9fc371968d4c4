import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeProvider';
import { Column, Row } from './Stack';

interface TimelineItemProps {
  marker: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** A list item beside a vertical line. It includes the gap below it, so that the line is unbroken. */
export function TimelineItem({ marker, isFirst, isLast, children }: TimelineItemProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={10} align="stretch">
      <Column align="center" aria-hidden>
        <View style={[styles.lineAbove, !isFirst && styles.line]} />
        {marker}
        <View style={[styles.lineBelow, !isLast && styles.line]} />
      </Column>
      <Column fill style={styles.content}>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: { width: 2, backgroundColor: colors.divider },
  lineAbove: { height: 10 },
  lineBelow: { flex: 1 },
  content: { paddingBottom: 12 },
}));
