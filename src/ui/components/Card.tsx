import { Children, Fragment, isValidElement, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

export function Card({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded]}>{children}</View>;
}

interface TouchableCardProps extends Omit<ComponentProps<typeof Touchable>, 'style'> {
  isHighlighted?: boolean;
}

export function TouchableCard({ isHighlighted, ...props }: TouchableCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      style={[styles.card, styles.padded, styles.dense, isHighlighted && styles.highlighted]}
    />
  );
}

export function Divider({ isInset }: { isInset?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

interface CardListProps {
  /** Uses the screen's background colour, for a list inside a dialog. */
  isRecessed?: boolean;
  children: ReactNode;
}

/** A card of rows with dividers between them. The rows bring their own padding. */
export function CardList({ isRecessed, children }: CardListProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, isRecessed && styles.recessed]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of what looks like a `CardList`, for virtualized lists. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  padded: { gap: 12, padding: 16 },
  dense: { gap: 8, paddingVertical: 14 },
  highlighted: { borderColor: colors.primary },
  recessed: { backgroundColor: colors.background },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: 16 },
}));
