import { useEffect, useRef, useState } from 'react';
import type { ProgressOptions } from '../../domain/progress';
import { useCommand, type Command, type CommandOptions } from './useCommand';
import { useDeviceEffect } from './useDeviceEffect';

export interface LongCommand<Input> extends Command<Input> {
  progressPercent: number;
  cancel: () => void;
}

/** A command with progress. It keeps the screen on, and is cancelled when the component unmounts. */
export function useLongCommand<Input = void>(
  executeCommand: (progressOptions: ProgressOptions, input: Input) => Promise<void>,
  options?: CommandOptions,
): LongCommand<Input> {
  const runDeviceEffect = useDeviceEffect();
  const [progressPercent, setProgressPercent] = useState(0);
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const command = useCommand(async (input: Input) => {
    abortControllerRef.current = new AbortController();
    setProgressPercent(0);
    runDeviceEffect((device) => device.setKeepAwake(true));
    try {
      await executeCommand(
        {
          signal: abortControllerRef.current.signal,
          // Whole percentages bound the number of renders.
          onProgress: (fraction) => setProgressPercent(Math.round(fraction * 100)),
        },
        input,
      );
    } finally {
      runDeviceEffect((device) => device.setKeepAwake(false));
    }
  }, options);

  return { ...command, progressPercent, cancel: () => abortControllerRef.current?.abort() };
}
