import type { Samt } from '@/features/state/samt';
import { saveSchedule } from '@/features/state/store-sync';
import { firstSupportedLanguage, type LanguageCode } from '@/lib/languages';

const LANGUAGE_KEY = 'language';

export async function loadLanguage(samt: Samt): Promise<void> {
  const { preferences, system } = samt.services;
  const chosen = await preferences.getItem(LANGUAGE_KEY);
  await speak(samt, firstSupportedLanguage([chosen, ...system.languageCodes()]));
}

export async function chooseLanguage(samt: Samt, language: LanguageCode): Promise<void> {
  await samt.services.preferences.setItem(LANGUAGE_KEY, language);
  await speak(samt, language);
  // Receivers show notifications from the plan's texts.
  await saveSchedule(samt, {});
}

async function speak({ i18n, services }: Samt, language: LanguageCode): Promise<void> {
  await i18n.changeLanguage(language);
  await services.notifications.nameChannel(i18n.t('notification.channel'));
}
