import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonMessages } from '../../i18n/messages/common';
import { useMessages } from '../hooks/useMessages';
import type { UnloadedQuery } from '../hooks/useScreenQuery';
import { createStylesHook } from '../theme/ThemeProvider';
import { Card } from './Card';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { scrollStyles } from './ScrollContent';

const SKELETON_OPACITIES = [1, 0.7, 0.4];

export function Skeleton(): ReactNode {
  const styles = useStyles();
  const common = useMessages(commonMessages);
  return (
    <View accessible role="progressbar" aria-label={common.loading} style={scrollStyles.content}>
      {SKELETON_OPACITIES.map((opacity) => (
        <View key={opacity} style={{ opacity }}>
          <Card>
            <View style={[styles.line, { width: '55%', height: 18 }]} />
            <View style={[styles.line, { width: '85%' }]} />
            <View style={[styles.line, { width: '35%' }]} />
          </Card>
        </View>
      ))}
    </View>
  );
}

interface QueryFallbackProps {
  query: UnloadedQuery;
}

export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.reload} />;
  }
  return <Skeleton />;
}

/** The fallback of a whole screen, whose real title may depend on the data. */
export function ScreenFallback({
  query,
  title = '',
}: QueryFallbackProps & { title?: string }): ReactNode {
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: { height: 14, borderRadius: 7, backgroundColor: colors.neutralContainer },
}));
