import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonMessages } from '../../i18n/messages/common';
import { useMessages } from '../hooks/useMessages';
import { CONTENT_COLUMN } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { IconButton } from './IconButton';
import { LimitedFontScale } from './LimitedFontScale';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** The background and the top and side safe areas. Content and bars handle the bottom one. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Forms and viewers close; other screens go back. */
  exit?: 'back' | 'close';
  /** Replaces the navigation of the exit button. */
  onExit?: () => void;
  headerAction?: ReactNode;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactNode {
  const { title, subtitle, exit = 'back', onExit, headerAction, children } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const common = useMessages(commonMessages);
  return (
    <ScreenFrame>
      <LimitedFontScale>
        <Row gap={0} style={styles.header}>
          <IconButton
            icon={exit === 'back' ? 'arrow-left' : 'close'}
            label={common[exit]}
            onPress={onExit ?? navigation.goBack}
          />
          <Column fill style={[styles.titles, !headerAction && styles.lastInHeader]}>
            <Text variant="heading" role="heading" numberOfLines={2}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
                {subtitle}
              </Text>
            )}
          </Column>
          {headerAction}
        </Row>
      </LimitedFontScale>
      {children}
    </ScreenFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  header: { ...CONTENT_COLUMN, minHeight: 64, paddingHorizontal: 4, paddingVertical: 4 },
  titles: { paddingLeft: 4 },
  lastInHeader: { paddingRight: 12 },
}));
