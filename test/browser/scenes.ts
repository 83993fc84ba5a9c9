import type { TFunction } from 'i18next';

import { createI18n } from '@/lib/i18n';
import type { LanguageCode } from '@/lib/languages';

import { SET_USUAL_WINDOWS as USUAL } from '../runner/usual-windows';
import { NOTHING_GRANTED, type OpenOptions, type Preview } from './preview';

interface Scene extends OpenOptions {
  act?(preview: Preview, t: TFunction): Promise<unknown>;
}

export interface Look {
  language: LanguageCode;
  width: number;
  dark?: boolean;
  twelveHours?: boolean;
  largeText?: boolean;
}

export const LOOKS: Record<string, Look> = {
  'english-light': { language: 'en', width: 412 },
  'arabic-dark': { language: 'ar', width: 412, dark: true, twelveHours: true },
  'urdu-360': { language: 'ur', width: 360 },
  'french-320': { language: 'fr', width: 320 },
  'bengali-large-text': { language: 'bn', width: 360, twelveHours: true, largeText: true },
};

const EVENTFUL_DAY = [
  ...[...USUAL, 'remind 10', 'at 15:40', 'ringer normal', 'at 17:00', 'remind off', 'revoke dnd'],
  ...['at 19:00', 'grant dnd', 'run-check', 'at 2027-01-08 07:00'],
];

const firstLaunch = { setup: { granted: NOTHING_GRANTED, preferences: {} } };

/** Every screen, and each state that looks different. */
export const SCENES: Record<string, Scene> = {
  'onboarding-language': firstLaunch,
  'onboarding-permission': {
    ...firstLaunch,
    act: (preview, t) => preview.tapButton(t('onboarding.continue')),
  },
  'home-empty': { setup: { granted: NOTHING_GRANTED } },
  'home-silenced': { before: [...USUAL, 'grant battery', 'at 15:38'] },
  'home-friday-gap': { before: [...USUAL, 'clear jumuah', 'disable isha', 'at 2027-01-08 11:05'] },
  'home-restore-failed': { before: [...USUAL, 'at 15:40', 'revoke dnd', 'at 16:02'] },
  'list-empty': { path: '/prayers' },
  list: { path: '/prayers', before: [...USUAL, 'disable jumuah'] },
  'list-refused': {
    path: '/prayers',
    before: [...USUAL, 'disable asr', 'set maghrib 15:50-16:20'],
    act: (preview, t) =>
      preview.getSwitch(t('prayers.toggle', { prayer: t('window.asr') })).click(),
  },
  'editor-suggested': { path: '/prayers/jumuah', before: ['set dhuhr 13:00-13:20'] },
  'editor-refused': {
    path: '/prayers/asr',
    before: [...USUAL, 'disable asr', 'set maghrib 15:50-16:20'],
    act: (preview, t) => preview.getSwitch(t('editor.enabled')).click(),
  },
  'editor-picker': {
    path: '/prayers/asr',
    before: USUAL,
    act: (preview, t) => preview.tapButton(t('editor.start')),
  },
  'editor-clear': {
    path: '/prayers/asr',
    before: USUAL,
    act: (preview, t) => preview.tapButton(t('editor.clear')),
  },
  reminders: { path: '/reminders', before: [...USUAL, 'disable isha', 'remind 10'] },
  'reminders-refused': { path: '/reminders', before: [...USUAL, 'revoke notifications'] },
  guide: {
    path: '/reliability',
    setup: { manufacturer: 'Xiaomi' },
    before: ['grant unused', 'run-check'],
  },
  'log-empty': { path: '/activity' },
  log: { path: '/activity', before: EVENTFUL_DAY },
  language: { path: '/language' },
  crash: { path: '/reliability', setup: { manufacturer: null } },
};

export async function showScene(preview: Preview, scene: Scene, look: Look) {
  const { page } = preview;
  const { language } = look;
  await page.setViewportSize({ width: look.width, height: Math.round(look.width * 2.1) });
  await page.emulateMedia({ colorScheme: look.dark ? 'dark' : 'light' });
  const preferences = { ...(scene.setup?.preferences ?? { onboardingDone: 'true' }), language };
  await preview.open({
    ...scene,
    setup: { ...scene.setup, preferences, uses24HourClock: !look.twelveHours },
  });
  await page.addStyleTag({ content: 'aside { display: none }' });
  await scene.act?.(preview, createI18n().getFixedT(language));
  // A toast slides in, and a pressed control stays dimmed for a moment.
  if (scene.act) await page.waitForTimeout(900);
  if (look.largeText) await enlargeText(preview);
}

/** A browser has no font scale, so each text is enlarged as Android would at 150%. */
function enlargeText({ page }: Preview) {
  return page.evaluate(() => {
    for (const { style } of document.querySelectorAll<HTMLElement>('[style*="line-height"]')) {
      const scale = parseFloat(style.fontSize) > 16 ? 1.4 : 1.5;
      style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
      style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
    }
  });
}
