import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/messages/common';
import { describeError } from '../../i18n/messages/errors';
import { useLanguage, useMessages } from '../hooks/useMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const common = useMessages(commonMessages);
  const { title, nextStep } = describeError(error, useLanguage());
  return (
    <EmptyState icon="alert-circle-outline" tone="error" title={title} body={nextStep}>
      <Button label={common.retry} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
