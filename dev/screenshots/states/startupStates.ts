import type { AppText } from '../appText';
import { failOperation, restartApp, suspendOperation } from '../steps/standIns';
import type { Step } from '../steps/step';
import type { AppStates } from './appState';

function setFutureSchemaVersion(): Step {
  return (page) =>
    page.evaluate(() => preview.fakes.database.execAsync('PRAGMA user_version = 999'));
}

/** The project cards read the clock while they render, so this causes a rendering error. */
function failClock(): Step {
  return (page) =>
    page.evaluate(() => {
      preview.fakes.clock.getTimestamp = () => {
        throw new Error('injected clock failure');
      };
    });
}

export function defineStartupStates({ common, getErrorTitle }: AppText): AppStates {
  return {
    'startup-splash': {
      scenario: 'empty',
      steps: [suspendOperation(/^database.open/), restartApp()],
      expectedText: common.appName,
    },
    'startup-database-error': {
      scenario: 'empty',
      steps: [failOperation(/^database.open/), restartApp()],
      expectedText: getErrorTitle('database_unreadable'),
    },
    'startup-database-too-new': {
      scenario: 'empty',
      steps: [setFutureSchemaVersion(), restartApp()],
      expectedText: getErrorTitle('database_too_new'),
      requiresReload: true,
    },
    'startup-unexpected-error': {
      steps: [failClock(), restartApp()],
      expectedText: getErrorTitle('unexpected'),
      expectedConsoleError: /injected clock failure/,
      requiresReload: true,
    },
  };
}
