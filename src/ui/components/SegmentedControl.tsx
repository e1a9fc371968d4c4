import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { LimitedFontScale } from './LimitedFontScale';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  const styles = useStyles();
  const minWidth = `${Math.floor(100 / props.options.length)}%` as const;
  return (
    <View role="radiogroup" style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => props.onSelect(value)}
            style={[styles.segment, { minWidth }]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <LimitedFontScale>
                <Text variant="label" color={isSelected ? 'text' : 'secondaryText'} align="center">
                  {label}
                </Text>
              </LimitedFontScale>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.button,
    backgroundColor: colors.neutralContainer,
  },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 4, borderRadius: RADII.button },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: 4, borderRadius: RADII.button - 4 },
  selectedThumb: { backgroundColor: colors.surface },
}));
