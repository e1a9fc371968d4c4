import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SCREEN_MARGIN } from '../theme/metrics';

interface ScrollContentProps {
  /** Centres the content vertically while it fits. */
  isCentered?: boolean;
  children: ReactNode;
}

export function ScrollContent({ isCentered, children }: ScrollContentProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        scrollStyles.content,
        isCentered && scrollStyles.centered,
        { paddingBottom },
      ]}
    >
      {children}
    </ScrollView>
  );
}

export const scrollStyles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: 12, paddingTop: 12, paddingBottom: SCREEN_MARGIN },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
