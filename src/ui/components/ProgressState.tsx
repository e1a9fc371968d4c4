import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonMessages } from '../../i18n/messages/common';
import { useMessages } from '../hooks/useMessages';
import { createStylesHook } from '../theme/ThemeProvider';
import { BottomBar } from './BottomBar';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { Text } from './Text';

interface ProgressStateProps {
  icon: IconName;
  title: string;
  body: string;
  percent: number;
  onCancel: () => void;
}

export function ProgressState({ percent, onCancel, ...message }: ProgressStateProps): ReactNode {
  const styles = useStyles();
  const common = useMessages(commonMessages);
  return (
    <>
      <EmptyState {...message}>
        <View
          accessible
          role="progressbar"
          aria-label={message.title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.indicator, { width: `${percent}%` }]} />
        </View>
        <Text variant="label" color="secondaryText" align="center">
          {`${percent}%`}
        </Text>
      </EmptyState>
      <BottomBar>
        <Button label={common.cancel} variant="tonal" onPress={onCancel} />
      </BottomBar>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.divider },
  indicator: { height: 8, minWidth: 8, borderRadius: 4, backgroundColor: colors.primary },
}));
