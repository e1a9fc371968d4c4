import type { ReactNode } from 'react';
import { AppError, type ErrorCode } from '../../domain/errors';
import { describeError, describeErrorCode } from '../../i18n/messages/errors';
import { Button } from '../components/Button';
import { useLanguage } from '../hooks/useMessages';
import { Dialog } from './Dialog';
import { useOverlay } from './OverlayProvider';

export type ErrorActions = Partial<Record<ErrorCode, { label: string; onPress: () => void }>>;

/** Reports a command that failed, and offers the entry of `actions` for the error's code. */
export function ErrorDialog({
  error,
  actions,
}: {
  error: unknown;
  actions?: ErrorActions;
}): ReactNode {
  const { hideOverlay } = useOverlay();
  const { title, nextStep } = describeError(error, useLanguage());
  const action = error instanceof AppError ? actions?.[error.code] : undefined;

  function runAction(): void {
    hideOverlay();
    action?.onPress();
  }

  return (
    <Dialog
      title={title}
      body={nextStep}
      action={action && <Button label={action.label} onPress={runAction} />}
    />
  );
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
