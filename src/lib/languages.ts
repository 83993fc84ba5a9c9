export type Script = 'latin' | 'arabic' | 'nastaliq' | 'devanagari' | 'bengali';

export interface Language {
  ownName: string;
  script: Script;
  direction: 'ltr' | 'rtl';
  /** Zero to nine, where readers expect other digits than ASCII. */
  digits?: string;
}

// prettier-ignore
export const LANGUAGE_CODES = ['en', 'ar', 'ur', 'hi', 'bn', 'id', 'ms', 'tr', 'fa', 'fr', 'sw'] as const;
export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export const LANGUAGES: Record<LanguageCode, Language> = {
  en: { ownName: 'English', script: 'latin', direction: 'ltr' },
  ar: { ownName: 'العربية', script: 'arabic', direction: 'rtl' },
  ur: { ownName: 'اردو', script: 'nastaliq', direction: 'rtl' },
  hi: { ownName: 'हिन्दी', script: 'devanagari', direction: 'ltr' },
  bn: { ownName: 'বাংলা', script: 'bengali', direction: 'ltr', digits: '০১২৩৪৫৬৭৮৯' },
  id: { ownName: 'Bahasa Indonesia', script: 'latin', direction: 'ltr' },
  ms: { ownName: 'Bahasa Melayu', script: 'latin', direction: 'ltr' },
  tr: { ownName: 'Türkçe', script: 'latin', direction: 'ltr' },
  fa: { ownName: 'فارسی', script: 'arabic', direction: 'rtl', digits: '۰۱۲۳۴۵۶۷۸۹' },
  fr: { ownName: 'Français', script: 'latin', direction: 'ltr' },
  sw: { ownName: 'Kiswahili', script: 'latin', direction: 'ltr' },
};

/** The first of `codes` that Samt speaks, or English. */
export function firstSupportedLanguage(codes: (string | null)[]): LanguageCode {
  // Before Android 15, Indonesian is reported by its retired code.
  const wanted = codes.map((code) => (code === 'in' ? 'id' : code));
  return wanted.flatMap((code) => LANGUAGE_CODES.filter((known) => known === code))[0] ?? 'en';
}
