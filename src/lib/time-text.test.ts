import { createI18n } from './i18n';
import { createTimeText } from './time-text';

async function createFormatter(language, { uses24Hours = true } = {}) {
  return createTimeText(await createI18n().changeLanguage(language), language, uses24Hours);
}

test.each([
  [0, '12:00\u00a0AM'],
  [12 * 60, '12:00\u00a0PM'],
  [15 * 60 + 5, '3:05\u00a0PM'],
])('minute %i is %s on a 12-hour clock', async (minute, expected) => {
  expect((await createFormatter('en', { uses24Hours: false })).time(minute)).toBe(expected);
});

test.each([
  ['en', '05:45'],
  ['fa', '۰۵:۴۵'],
  ['bn', '০৫:৪৫'],
])('a 24-hour time in %s is %s', async (language, expected) => {
  expect((await createFormatter(language)).time(5 * 60 + 45)).toBe(expected);
});

test('a 24-hour range in Urdu is isolated left to right, so its ends do not swap', async () => {
  expect((await createFormatter('ur')).range({ startMin: 930, endMin: 960 })).toBe(
    '\u206615:30–16:00\u2069',
  );
});

test.each([
  [1, '1 minute'],
  [59, '59 minutes'],
  [60, '1 hour'],
  [150, '2 hours 30 minutes'],
])('a duration of %i minutes is "%s"', async (minutes, expected) => {
  expect((await createFormatter('en')).duration(minutes)).toBe(expected);
});
