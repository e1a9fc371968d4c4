import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { commonMessages } from '../../i18n/messages/common';
import { Button, ButtonRow } from '../components/Button';
import { Text } from '../components/Text';
import { useMessages } from '../hooks/useMessages';
import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { useOverlay } from './OverlayProvider';

export interface DialogProps {
  title: string;
  /** Shown between the title and the body. */
  children?: ReactNode;
  body?: string;
  dismissLabel?: string;
  /** The main button. Without one, the dismiss button is the main button. */
  action?: ReactNode;
  /** Prevents dismissal while the action is running. */
  isBusy?: boolean;
}

/** The backdrop does not dismiss it, so the second tap of a double tap cannot close it again. */
export function Dialog(props: DialogProps): ReactNode {
  const { title, children, body, dismissLabel, action, isBusy = false } = props;
  const styles = useStyles();
  const common = useMessages(commonMessages);
  const { hideOverlay } = useOverlay();
  return (
    <Modal
      visible
      dismissable={false}
      dismissableBackButton
      onDismiss={isBusy ? undefined : hideOverlay}
      overlayAccessibilityLabel={common.close}
      style={styles.wrapper}
      contentContainerStyle={styles.container}
    >
      <View role="dialog" aria-label={title} style={styles.dialog}>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          persistentScrollbar
        >
          <Text variant="title" role="heading">
            {title}
          </Text>
          {children}
          {body !== undefined && <Text color="secondaryText">{body}</Text>}
        </ScrollView>
        <View style={styles.actions}>
          <ButtonRow>
            <Button
              label={dismissLabel ?? (action ? common.cancel : common.ok)}
              variant={action ? 'tonal' : 'primary'}
              isDisabled={isBusy}
              onPress={hideOverlay}
            />
            {action}
          </ButtonRow>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  wrapper: { paddingHorizontal: 16, paddingVertical: 12 },
  // On iOS, Paper stretches the inner view of a modal for `height` but not for `flex`.
  container: { height: '100%', shadowOpacity: 0 },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADII.dialog,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { gap: 16, paddingHorizontal: 20, paddingTop: 24, paddingBottom: 8 },
  actions: { padding: 20, paddingTop: 12 },
}));
