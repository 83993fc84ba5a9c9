import { createContext, use } from 'react';

import { LANGUAGES, type Language, type LanguageCode } from '@/lib/languages';

/** Every text reads this, so it is one context and not a subscription to i18next for each. */
export const LanguageContext = createContext<LanguageCode>('en');

export function useLanguageCode(): LanguageCode {
  return use(LanguageContext);
}

export function useLanguage(): Language {
  return LANGUAGES[useLanguageCode()];
}
