import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonMessages } from '../../i18n/messages/common';
import { IconButton } from '../components/IconButton';
import { LimitedFontScale } from '../components/LimitedFontScale';
import { Text } from '../components/Text';
import { useMessages } from '../hooks/useMessages';
import { MAX_CONTENT_WIDTH, RADII, SCREEN_MARGIN } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { useOverlay } from './OverlayProvider';

const MAX_HEIGHT_FRACTION = 0.8;

/** A panel at the bottom of the screen that offers choices. */
export function Sheet({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const common = useMessages(commonMessages);
  const { hideOverlay } = useOverlay();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const paddingBottom = useSafeAreaInsets().bottom + 8;
  return (
    <Modal
      visible
      onDismiss={hideOverlay}
      overlayAccessibilityLabel={common.cancel}
      style={styles.wrapper}
    >
      <View role="dialog" aria-label={title} style={[styles.sheet, { maxHeight, paddingBottom }]}>
        <View style={styles.header}>
          <LimitedFontScale>
            <Text variant="heading" role="heading" numberOfLines={2} fill>
              {title}
            </Text>
          </LimitedFontScale>
          <IconButton
            icon="close"
            label={common.close}
            color="secondaryText"
            onPress={hideOverlay}
          />
        </View>
        {children}
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
