import { createContext, Fragment, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { FADE_DURATION_MS } from '../theme/metrics';

interface OverlayControls {
  /** Shows a dialog or a sheet above every screen, replacing the one that is shown. */
  showOverlay: (content: ReactNode) => void;
  hideOverlay: () => void;
  /** Hides the overlay only if it still shows `content`. */
  withdrawOverlay: (content: ReactNode) => void;
}

const OverlayContext = createContext<OverlayControls | null>(null);

export function useOverlay(): OverlayControls {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

/**
 * Overlays are ordinary views and not native modals, because iOS cannot present a picker or the
 * share sheet while a native modal is being dismissed.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [overlay, setOverlay] = useState<{ key: number; content: ReactNode } | null>(null);
  const controls = useMemo<OverlayControls>(
    () => ({
      showOverlay: (content) => {
        Keyboard.dismiss();
        setOverlay((previous) => ({ key: (previous?.key ?? 0) + 1, content }));
      },
      hideOverlay: () => setOverlay(null),
      withdrawOverlay: (content) =>
        setOverlay((shown) => (shown?.content === content ? null : shown)),
    }),
    [],
  );
  return (
    <OverlayContext value={controls}>
      <View style={styles.fill} collapsable={false} aria-hidden={overlay !== null}>
        {children}
      </View>
      {overlay && (
        <Animated.View style={StyleSheet.absoluteFill} entering={FadeIn.duration(FADE_DURATION_MS)}>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View style={styles.fill}>
              <Fragment key={overlay.key}>{overlay.content}</Fragment>
            </View>
          </KeyboardAvoidingView>
        </Animated.View>
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
