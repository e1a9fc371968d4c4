import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { ButtonRow } from './Button';

const BOTTOM_BAR_PADDING = 12;

/** Holds a screen's main actions above the bottom safe area. */
export function BottomBar({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + BOTTOM_BAR_PADDING;
  return (
    <View style={[styles.bar, { paddingBottom }]} onLayout={onLayout}>
      <View style={CONTENT_COLUMN}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    paddingTop: BOTTOM_BAR_PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
