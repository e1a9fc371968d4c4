import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/Text';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { FADE_DURATION_MS, RADII, SCREEN_MARGIN } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';

const TOAST_DURATION_MS = 3000;
const BOTTOM_BAR_CLEARANCE = 92;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that briefly reports a success. Failures use a dialog or a notice. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback<ShowToast>((message) => setToast({ message }), []);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.container, { bottom: insets.bottom + BOTTOM_BAR_CLEARANCE }]}>
          <Animated.View style={styles.toast} entering={FadeIn.duration(FADE_DURATION_MS)}>
            <Text variant="emphasis" color="background" align="center" numberOfLines={3}>
              {toast.message}
            </Text>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: RADII.dialog,
    backgroundColor: colors.text,
  },
}));
