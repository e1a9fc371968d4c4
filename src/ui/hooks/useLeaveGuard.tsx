import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { commonMessages } from '../../i18n/messages/common';
import { Button } from '../components/Button';
import { Dialog } from '../overlays/Dialog';
import { useOverlay } from '../overlays/OverlayProvider';
import { useMessages } from './useMessages';

interface LeaveGuardOptions {
  prompt?: { title: string; body: string; stay: string; leave: string };
  /** Runs when the user chooses to leave. */
  onLeave?: () => void;
}

interface LeaveGuard {
  /** Lets the next navigation pass without the prompt. Call it after a successful save. */
  disableGuard: () => void;
}

/** While `isActive`, asks before the header button, Android back or iOS swipe-back leaves the screen. */
export function useLeaveGuard(isActive: boolean, options: LeaveGuardOptions = {}): LeaveGuard {
  const navigation = useNavigation();
  const { showOverlay, hideOverlay, withdrawOverlay } = useOverlay();
  const { discardPrompt } = useMessages(commonMessages);
  const { prompt = discardPrompt, onLeave } = options;
  const isDisabledRef = useRef(false);
  const promptRef = useRef<ReactNode>(null);
  // The operation can finish, and the screen can close, while the prompt is open.
  useEffect(() => () => withdrawOverlay(promptRef.current), [isActive, withdrawOverlay]);

  usePreventRemove(isActive, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    function leaveScreen(): void {
      hideOverlay();
      onLeave?.();
      navigation.dispatch(data.action);
    }
    promptRef.current = (
      <Dialog
        title={prompt.title}
        body={prompt.body}
        dismissLabel={prompt.stay}
        action={<Button label={prompt.leave} variant="destructive" onPress={leaveScreen} />}
      />
    );
    showOverlay(promptRef.current);
  });

  return {
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}
