// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n, type PostProcessorModule } from 'i18next';

import ar from '@/locales/ar.json';
import bn from '@/locales/bn.json';
import en from '@/locales/en.json';
import fa from '@/locales/fa.json';
import fr from '@/locales/fr.json';
import hi from '@/locales/hi.json';
import id from '@/locales/id.json';
import ms from '@/locales/ms.json';
import sw from '@/locales/sw.json';
import tr from '@/locales/tr.json';
import ur from '@/locales/ur.json';

import { toOwnDigits } from './digits';
import type { LanguageCode } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const TRANSLATIONS: Record<LanguageCode, object> = { en, ar, ur, hi, bn, id, ms, tr, fa, fr, sw };

export function languageOf(i18n: I18n): LanguageCode {
  return i18n.language as LanguageCode;
}

export function createI18n(): I18n {
  const i18n = createInstance();
  const ownDigits: PostProcessorModule = {
    type: 'postProcessor',
    name: 'ownDigits',
    process: (text) => toOwnDigits(text, languageOf(i18n)),
  };
  void i18n.use(ownDigits).init({
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([code, translation]) => [code, { translation }]),
    ),
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    postProcess: ownDigits.name,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
