import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from './BottomBar';
import { scrollStyles } from './ScrollContent';

/** Space below the caret for the field's padding and its error message. */
const CARET_CLEARANCE = 44;

interface FormContentProps {
  actions: ReactNode;
  children: ReactNode;
}

/** Keeps the bar of `actions` above the keyboard, and the focused field above that bar. */
export function FormContent({ actions, children }: FormContentProps): ReactNode {
  const bottomInset = useSafeAreaInsets().bottom;
  const [barHeight, setBarHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={barHeight - bottomInset + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollStyles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <BottomBar onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}>
          {actions}
        </BottomBar>
      </KeyboardStickyView>
    </>
  );
}
