import { firstSupportedLanguage } from './languages';

test('the first supported device language is chosen', () => {
  expect(firstSupportedLanguage([null, 'de', 'tr', 'ar'])).toBe('tr');
});

test('the legacy code "in" means Indonesian', () => {
  expect(firstSupportedLanguage(['in'])).toBe('id');
});

test('English is the fallback', () => {
  expect(firstSupportedLanguage(['de'])).toBe('en');
});
