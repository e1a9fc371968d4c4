import { act, cleanup, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../src/App';
import type { PlatformServices } from '../../src/services/services';

/** Longer than the app's zero-delay timer chains, and much shorter than a toast. */
const CLOCK_STEP_MILLISECONDS = 100;
const MAX_STEP_COUNT = 25;

let commitCount = 0;

afterEach(async () => {
  await cleanup();
  jest.useRealTimers();
});

/**
 * Advances the fake timers until React stops rendering. The stand-ins do no real I/O, so the result
 * does not depend on the machine's speed, and tests can query the screen synchronously afterwards.
 */
export async function waitUntilIdle() {
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount += 1) {
    const previousCommitCount = commitCount;
    await act(() => jest.advanceTimersByTimeAsync(CLOCK_STEP_MILLISECONDS));
    if (commitCount === previousCommitCount) {
      return;
    }
  }
  throw new Error(`App is still rendering after MAX_STEP_COUNT ${MAX_STEP_COUNT} clock steps`);
}

/** Runs `task`, such as the resumption of a suspended operation, and renders its consequences. */
export async function runAndWaitUntilIdle(task: () => unknown) {
  await act(async () => void (await task()));
  await waitUntilIdle();
}

/** Starts the app on a simulated phone. It switches to fake timers, so seed the data first. */
export async function renderApp({ platformServices }: { platformServices: PlatformServices }) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'performance'] });
  await render(
    <Profiler id="App" onRender={() => (commitCount += 1)}>
      <App platformServices={platformServices} />
    </Profiler>,
  );
  await waitUntilIdle();
}

/** Simulates the termination of the process and a new launch on the same phone. */
export async function restartApp(context: { platformServices: PlatformServices }) {
  await screen.unmount();
  await renderApp(context);
}
