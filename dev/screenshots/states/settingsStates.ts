import { getAppText, type AppText } from '../appText';
import { pressButton, pressControl } from '../steps/controls';
import type { Step } from '../steps/step';
import type { AppStates } from './appState';

const OTHER_LANGUAGE = {
  en: { language: 'ja', label: '日本語' },
  ja: { language: 'en', label: 'English' },
} as const;

function waitForDarkAppearance(): Step {
  return (page) => page.waitForFunction(() => preview.fakes.device.appearance === 'dark');
}

export function defineSettingsStates({ language, settings }: AppText): AppStates {
  const openSettings = pressButton(settings.title);
  const other = OTHER_LANGUAGE[language];
  return {
    settings: { steps: [openSettings], expectedText: settings.unsavedProjects(6) },
    'settings-language': {
      steps: [openSettings, pressControl('radio', other.label)],
      expectedText: getAppText(other.language).settings.language,
    },
    'settings-appearance': {
      steps: [openSettings, pressControl('radio', settings.dark), waitForDarkAppearance()],
      expectedText: settings.appearance,
    },
    'settings-storage': {
      steps: [openSettings, pressButton(settings.storageTitle)],
      expectedText: settings.totalStorage,
    },
    'settings-storage-empty': {
      scenario: 'empty',
      steps: [openSettings, pressButton(settings.storageTitle)],
      expectedText: settings.noStorageTitle,
    },
    'settings-about': {
      scenario: 'empty',
      steps: [openSettings, pressButton(settings.about)],
      expectedText: settings.limitsTitle,
    },
  };
}
