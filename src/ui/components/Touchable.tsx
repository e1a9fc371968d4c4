import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from '../theme/ThemeProvider';

type LabelPart = string | false | null | undefined;

interface TouchableProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-selected' | 'aria-busy'
> {
  /** The accessible name. The non-empty parts of an array are joined. */
  label: string | LabelPart[];
  onPress: () => void;
  isDisabled?: boolean;
  /** For opaque content, which would hide the highlight that iOS draws behind it. */
  dimsWhenPressed?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const DIMMED: ViewStyle = { opacity: 0.7 };

/** The base of every control: a role, an accessible name and a pressed state. */
export function Touchable(props: TouchableProps): ReactNode {
  const {
    label,
    onPress,
    isDisabled,
    dimsWhenPressed,
    role = 'button',
    style,
    children,
    ...viewProps
  } = props;
  const { pressedOverlay } = useColors();
  return (
    <TouchableRipple
      {...viewProps}
      borderless
      style={({ pressed }) => [style, pressed && dimsWhenPressed && DIMMED]}
      role={role}
      aria-label={Array.isArray(label) ? label.filter(Boolean).join(', ') : label}
      disabled={isDisabled}
      rippleColor={pressedOverlay}
      underlayColor={pressedOverlay}
      onPress={() => onPress()}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
