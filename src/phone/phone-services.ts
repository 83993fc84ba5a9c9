import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import brand from '@/constants/brand.json';
import type { Services, SettingsPage } from '@/lib/services';
import { silencer } from '@/modules/silencer';

import { phoneNotifications } from './phone-notifications';

const SETTINGS_PAGES: Record<SettingsPage, () => Promise<void>> = {
  policyAccess: () => Linking.sendIntent('android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS'),
  notifications: () =>
    Linking.sendIntent('android.settings.APP_NOTIFICATION_SETTINGS', [
      { key: 'android.provider.extra.APP_PACKAGE', value: brand.applicationId },
    ]),
  exactAlarms: () => silencer.openSettings('exactAlarms'),
  unusedApp: () => silencer.openSettings('unusedApp'),
  battery: () => silencer.requestBatteryExemption(),
};

export const phoneServices: Services = {
  silencer,
  preferences: AsyncStorage,
  notifications: phoneNotifications,
  system: {
    languageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
    // A phone may lack any of these pages, but every phone has App info.
    openSettings: (page) => SETTINGS_PAGES[page]().catch(() => Linking.openSettings()),
    onForeground(listener) {
      // Focus also returns when the notification shade closes, where the sound is often changed.
      const subscription = AppState.addEventListener('focus', listener);
      return () => subscription.remove();
    },
  },
};
