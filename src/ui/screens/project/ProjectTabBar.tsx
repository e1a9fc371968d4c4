import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { LimitedFontScale } from '../../components/LimitedFontScale';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';

/** iOS maps the `tab` role to no accessibility trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The tabs fill the width, and scroll when enlarged text makes them wider than the screen. */
export function ProjectTabBar({
  state,
  descriptors,
  navigation,
}: MaterialTopTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.viewport}
        contentContainerStyle={styles.tabs}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const label = descriptors[route.key]?.options.title ?? route.name;
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              label={label}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <LimitedFontScale>
                <Text variant="emphasis" color={isSelected ? 'primary' : 'secondaryText'}>
                  {label}
                </Text>
              </LimitedFontScale>
              {isSelected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  viewport: { ...CONTENT_COLUMN, paddingHorizontal: 0 },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 8,
  },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.primary,
  },
}));
