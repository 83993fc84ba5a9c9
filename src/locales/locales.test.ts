import { createI18n } from '@/lib/i18n';
import { LANGUAGE_CODES } from '@/lib/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const i18n = createI18n();

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

const loadMessages = (language) =>
  Object.fromEntries(flattenEntries(i18n.getResourceBundle(language, 'translation')));

// The word for exactly one or two may replace the numeral, so `count` is optional in those forms.
function getRequiredPlaceholders(key, message) {
  const placeholders = message.match(/{{.*?}}/g) ?? [];
  return placeholders.filter((name) => name !== '{{count}}' || !/_(one|two)$/.test(key)).sort();
}

const englishMessages = loadMessages('en');

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const messages = loadMessages(language);

  test("has the English keys, with the language's own plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishMessages).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    expect(new Set(Object.keys(messages))).toEqual(new Set(expectedKeys));
  });

  test('has the English placeholders in every message', () => {
    for (const [key, message] of Object.entries(messages)) {
      const englishMessage = englishMessages[key.replace(PLURAL_SUFFIX, '_other')];
      expect({ [key]: getRequiredPlaceholders(key, message) }).toEqual({
        [key]: getRequiredPlaceholders(key, englishMessage),
      });
    }
  });

  test('has no empty message', () => {
    expect(Object.keys(messages).filter((key) => messages[key].trim() === '')).toEqual([]);
  });
});

test.each(LANGUAGE_CODES.filter((code) => code !== 'en'))(
  '%s has no sentence left in English',
  (language) => {
    const isSentence = (message) => /\w+ \w+ \w+/.test(message);
    const untranslated = Object.entries(loadMessages(language)).filter(
      ([key, message]) => isSentence(message) && message === englishMessages[key],
    );
    expect(untranslated).toEqual([]);
  },
);
