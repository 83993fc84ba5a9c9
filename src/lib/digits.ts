import { LANGUAGES, type LanguageCode } from './languages';

/** The zero of each set that a keyboard may send: ASCII, Arabic, Persian, Devanagari, Bengali, full-width. */
const ZEROS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

const INVISIBLE_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

export function toOwnDigits(text: string, language: LanguageCode): string {
  const { digits } = LANGUAGES[language];
  return digits ? text.replace(/\d/g, (digit) => digits.charAt(Number(digit))) : text;
}

/** Reads a whole number typed in any of those digits, ignoring spaces. Null if it is anything else. */
export function parseWholeNumber(typed: string): number | null {
  const characters = typed.replace(/\s/g, '').replace(INVISIBLE_MARKS, '');
  let value: number | null = null;
  for (const character of characters) {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((candidate) => code >= candidate && code <= candidate + 9);
    if (zero === undefined) return null;
    value = (value ?? 0) * 10 + code - zero;
  }
  return value;
}
