import { assert, constantFrom, nat, property } from 'fast-check';

import { parseWholeNumber, toOwnDigits } from './digits';
import { LANGUAGE_CODES } from './languages';

test.each(['15', '١٥', '۱۵', '१५', '১৫', '１５', '1٥', '015', ' 1 5 ', '\u200f15\u00a0'])(
  '%j parses as 15',
  (text) => {
    expect(parseWholeNumber(text)).toBe(15);
  },
);

test.each(['', ' ', '-5', '1.5', '1,5', '١٫٥', '1e1', '0x10', 'ten'])(
  '%j is not a whole number',
  (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  },
);

test("a number formatted in any language's digits parses back to itself", () => {
  assert(
    property(nat(), constantFrom(...LANGUAGE_CODES), (value, language) => {
      expect(parseWholeNumber(toOwnDigits(String(value), language))).toBe(value);
    }),
    { seed: 1448 },
  );
});
