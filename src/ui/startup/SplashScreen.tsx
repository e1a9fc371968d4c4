import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/messages/common';
import { EmptyState } from '../components/EmptyState';
import { ScreenFrame } from '../components/Screen';
import { VersionStackIllustration } from '../components/VersionStackIllustration';
import { useMessages } from '../hooks/useMessages';

/** The native splash screen covers this at launch; it is visible when the user retries. */
export function SplashScreen(): ReactNode {
  const common = useMessages(commonMessages);
  return (
    <ScreenFrame>
      <EmptyState
        illustration={<VersionStackIllustration />}
        title={common.appName}
        body={common.loading}
      />
    </ScreenFrame>
  );
}
