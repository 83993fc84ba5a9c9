import type { i18n as I18n } from 'i18next';

import type { SamtState } from '@/features/state/samt';
import { enabledWindows, lengthOf, weekdaysOf, WINDOW_IDS } from '@/features/windows/prayer-window';
import { languageOf } from '@/lib/i18n';
import { createTimeText } from '@/lib/time-text';

/** The engine's `WeekPlan` as JSON: all it needs with the app closed, and nothing about prayers. */
export function weekPlanText({ windows, settings, uses24Hours }: SamtState, i18n: I18n): string {
  const { t } = i18n;
  const timeText = createTimeText(t, languageOf(i18n), uses24Hours);
  const slots = enabledWindows(windows).map((window) => ({
    windowId: window.id,
    number: WINDOW_IDS.indexOf(window.id),
    weekdays: weekdaysOf(window.id),
    startMin: window.startMin,
    lengthMin: lengthOf(window),
    reminder:
      settings.remindersEnabled && window.reminderEnabled
        ? {
            leadMin: settings.reminderMinutes,
            title: t('notification.reminderTitle', { prayer: t(`window.${window.id}`) }),
            body: t('notification.reminderBody', { time: timeText.time(window.startMin) }),
          }
        : null,
  }));
  return JSON.stringify({
    masterEnabled: settings.masterEnabled,
    slots: settings.masterEnabled ? slots : [],
    stillSilentText: {
      title: t('notification.stillSilentTitle'),
      body: t('notification.stillSilentBody'),
    },
  });
}
