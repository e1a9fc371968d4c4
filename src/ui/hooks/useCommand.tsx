import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { hasErrorCode } from '../../domain/errors';
import { ErrorDialog, type ErrorActions } from '../overlays/ErrorDialog';
import { useOverlay } from '../overlays/OverlayProvider';

export interface CommandOptions {
  /** Set when the component renders `error` itself. Otherwise a failure opens the error dialog. */
  hasInlineError?: boolean;
  /** For an error code, the action that the error dialog offers. */
  errorActions?: ErrorActions;
}

export interface Command<Input> {
  /** Starts the command. A call while it is running is ignored, so a double tap runs it once. */
  run: (input: Input) => void;
  isRunning: boolean;
  error: Error | null;
  clearError: () => void;
}

/** Runs an asynchronous user action. The query client logs failures and reloads screens after it. */
export function useCommand<Input = void>(
  executeCommand: (input: Input) => Promise<void>,
  { hasInlineError = false, errorActions }: CommandOptions = {},
): Command<Input> {
  const { showOverlay } = useOverlay();
  // A ref, because a second tap can arrive before React renders the pending state.
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    mutationFn: async (input: Input) => {
      try {
        await executeCommand(input);
      } finally {
        isRunningRef.current = false;
      }
    },
    onError: (error) => {
      if (!hasInlineError && !hasErrorCode(error, 'cancelled')) {
        showOverlay(<ErrorDialog error={error} actions={errorActions} />);
      }
    },
  });
  return {
    run: (input) => {
      if (!isRunningRef.current) {
        isRunningRef.current = true;
        mutation.mutate(input);
      }
    },
    isRunning: mutation.isPending,
    error: mutation.error,
    clearError: mutation.reset,
  };
}
