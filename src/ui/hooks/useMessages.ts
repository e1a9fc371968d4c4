import { createContext, useContext } from 'react';
import type { Language } from '../../domain/settings';
import type { Catalog } from '../../i18n/defineMessages';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useMessages<Messages>(catalog: Catalog<Messages>): Messages {
  return catalog[useLanguage()];
}
