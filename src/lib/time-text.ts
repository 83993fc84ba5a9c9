import type { Dayjs } from 'dayjs';
import 'dayjs/locale/ar';
import 'dayjs/locale/bn';
import 'dayjs/locale/fa';
import 'dayjs/locale/fr';
import 'dayjs/locale/hi';
import 'dayjs/locale/id';
import 'dayjs/locale/ms';
import 'dayjs/locale/sw';
import 'dayjs/locale/tr';
import 'dayjs/locale/ur';
import type { TFunction } from 'i18next';

import { toOwnDigits } from './digits';
import { LANGUAGES, type LanguageCode } from './languages';

const ISOLATE_LEFT_TO_RIGHT = '\u2066';
const ISOLATE_RIGHT_TO_LEFT = '\u2067';
const END_ISOLATE = '\u2069';
const NO_BREAK_SPACE = '\u00a0';

export interface TimeText {
  time(minuteOfDay: number): string;
  range(times: { startMin: number; endMin: number }): string;
  duration(minutes: number): string;
  weekday(day: Dayjs): string;
  date(day: Dayjs): string;
}

/** Times and dates in the chosen language and the phone's 12- or 24-hour setting. */
export function createTimeText(
  t: TFunction,
  language: LanguageCode,
  uses24Hours: boolean,
): TimeText {
  const text: TimeText = {
    time(minuteOfDay) {
      const hour = Math.floor(minuteOfDay / 60);
      const minute = twoDigits(minuteOfDay % 60);
      if (uses24Hours) return toOwnDigits(`${twoDigits(hour)}:${minute}`, language);
      const time = `${hour % 12 || 12}:${minute}`;
      return t(hour < 12 ? 'time.am' : 'time.pm', { time }).replace(/ /g, NO_BREAK_SPACE);
    },

    range({ startMin, endMin }) {
      const range = [text.time(startMin), text.time(endMin)].join(uses24Hours ? '–' : ' – ');
      if (LANGUAGES[language].direction === 'ltr') return range;
      // Bare figures are read as one number, left to right. With words they are read as a sentence.
      return (uses24Hours ? ISOLATE_LEFT_TO_RIGHT : ISOLATE_RIGHT_TO_LEFT) + range + END_ISOLATE;
    },

    duration(total) {
      const minutes = t('time.minutes', { count: total % 60 });
      if (total < 60) return minutes;
      const hours = t('time.hours', { count: Math.floor(total / 60) });
      return total % 60 === 0 ? hours : t('time.hoursAndMinutes', { hours, minutes });
    },

    weekday: (day) => day.locale(language).format('dddd'),

    date: (day) =>
      t('time.date', {
        weekday: text.weekday(day),
        day: day.date(),
        month: day.locale(language).format('MMMM'),
      }),
  };
  return text;
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
