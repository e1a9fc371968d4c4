import type { PreviewOptions } from '../../preview/previewOptions';
import type { Step } from '../steps/step';

export interface AppState {
  /** The data at launch. The default is `sample`. */
  scenario?: PreviewOptions['scenario'];
  /** The actions that lead from the project list to the state. */
  steps: Step[];
  /** Text or an accessible name whose presence shows that the state was reached. */
  expectedText: string;
  /** Matches the console errors that the state provokes on purpose. */
  expectedConsoleError?: RegExp;
  /** Set when the steps leave a change that `PreviewSession` can neither detect nor undo. */
  requiresReload?: boolean;
}

/** States by the name that their image files start with. */
export type AppStates = Record<string, AppState>;

export function getScenario(state: AppState): PreviewOptions['scenario'] {
  return state.scenario ?? 'sample';
}
