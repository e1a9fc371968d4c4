import type { ReactNode } from 'react';
import type { ErrorCode } from '../../domain/errors';
import { describeError, describeErrorCode } from '../../i18n/messages/errors';
import { useLanguage } from '../hooks/useMessages';
import { Dialog } from './Dialog';

/** Reports a command that failed. */
export function ErrorDialog({ error }: { error: unknown }): ReactNode {
  const { title, nextStep } = describeError(error, useLanguage());
  return <Dialog title={title} body={nextStep} />;
}

/** Reports a known cause, optionally with an `action` that resolves it. */
export function ErrorCodeDialog({
  code,
  action,
}: {
  code: ErrorCode;
  action?: ReactNode;
}): ReactNode {
  const { title, nextStep } = describeErrorCode(code, useLanguage());
  return <Dialog title={title} body={nextStep} action={action} />;
}
