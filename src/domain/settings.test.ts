import { resolveLanguage } from './settings';

it.each([
  ['ja', ['en'], 'ja'],
  ['system', ['fr', 'ja', 'en'], 'ja'],
  ['system', ['fr'], 'en'],
] as const)(
  'resolveLanguage resolves %s with device languages %j to %s',
  (setting, codes, language) => {
    expect(resolveLanguage(setting, codes)).toBe(language);
  },
);
