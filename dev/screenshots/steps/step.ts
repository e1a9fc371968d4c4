import type { Page } from '@playwright/test';

/** One action on the preview. The functions in this directory return steps without running them. */
export type Step = (page: Page) => Promise<unknown>;

export async function runSteps(page: Page, steps: readonly Step[]): Promise<void> {
  for (const step of steps) {
    await step(page);
  }
}

export function combineSteps(...steps: Step[]): Step {
  return (page) => runSteps(page, steps);
}
