import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { ErrorNotice } from '../components/Notice';
import { useCommand } from '../hooks/useCommand';
import { Dialog, type DialogProps } from './Dialog';
import { useOverlay } from './OverlayProvider';
import { useToast } from './ToastProvider';

interface CommandDialogProps extends Pick<DialogProps, 'title' | 'body' | 'children'> {
  actionLabel: string;
  isDestructive?: boolean;
  isActionDisabled?: boolean;
  executeCommand: () => Promise<void>;
  successMessage: string;
  /** Replaces the title of the error notice. */
  failureTitle?: string;
  /** Runs after the dialog has closed. */
  onSuccess?: () => void;
}

/** Asks before it runs a command. After a failure it stays open, so that the user can retry. */
export function CommandDialog(props: CommandDialogProps): ReactNode {
  const { hideOverlay } = useOverlay();
  const showToast = useToast();
  const command = useCommand(
    async () => {
      await props.executeCommand();
      hideOverlay();
      showToast(props.successMessage);
      props.onSuccess?.();
    },
    { hasInlineError: true },
  );
  return (
    <Dialog
      title={props.title}
      body={props.body}
      isBusy={command.isRunning}
      action={
        <Button
          label={props.actionLabel}
          variant={props.isDestructive ? 'destructive' : 'primary'}
          isDisabled={props.isActionDisabled}
          isBusy={command.isRunning}
          onPress={command.run}
        />
      }
    >
      {command.error && <ErrorNotice error={command.error} title={props.failureTitle} />}
      {props.children}
    </Dialog>
  );
}
