import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/page';
import { showToast } from '@/components/toasts';
import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { ROW, RowText } from '@/components/ui/row';
import { Toggle } from '@/components/ui/toggle';
import { SPACE } from '@/constants/tokens';
import { PermissionBanner } from '@/features/permissions/permission-banner';
import { showingFailure } from '@/features/state/feedback';
import { useSamt, useSamtState } from '@/features/state/samt-context';
import { changeSettings } from '@/features/state/settings-actions';
import { WINDOW_IDS, type WindowId } from '@/features/windows/prayer-window';
import { setWindowReminder } from '@/features/windows/window-actions';
import { windowName } from '@/features/windows/window-text';

import { MinutesField } from './minutes-field';

export function RemindersPage(): ReactElement {
  const { t } = useTranslation();
  const samt = useSamt();
  const settings = useSamtState((state) => state.settings);
  const isAllowed = useSamtState((state) => state.notifications);
  const { notifications, system } = samt.services;

  async function sendTest(): Promise<void> {
    await notifications.showTest(t('notification.testTitle'), t('notification.testBody'));
    showToast('good', t('reminders.testSent'));
  }

  return (
    <Page title={t('reminders.title')} subtitle={t('reminders.subtitle')}>
      {!isAllowed && (
        <View style={styles.refused}>
          <Notice
            urgent
            title={t('permissions.notifications.missing')}
            hint={t('permissions.notifications.consequence')}
          />
          <Button
            label={t('common.openSettings')}
            onPress={() => showingFailure(samt, system.openSettings('notifications'))}
          />
        </View>
      )}
      <PermissionBanner permission="exactAlarms" />
      {!settings.masterEnabled && (
        <Notice title={t('home.masterOff')} hint={t('reminders.masterOffHint')} />
      )}
      <Group>
        <Toggle
          label={t('reminders.toggle')}
          value={settings.remindersEnabled}
          onChange={(remindersEnabled) =>
            showingFailure(samt, changeSettings(samt, { remindersEnabled }))
          }
          disabled={!isAllowed}
          style={ROW}
        >
          <RowText label={t('reminders.toggle')} bold />
        </Toggle>
        <MinutesField
          minutes={settings.reminderMinutes}
          onChange={(reminderMinutes) =>
            showingFailure(samt, changeSettings(samt, { reminderMinutes }))
          }
          disabled={!isAllowed}
        />
      </Group>
      <Group title={t('reminders.prayers')}>
        {WINDOW_IDS.map((id) => (
          <WindowReminder key={id} id={id} disabled={!isAllowed || !settings.remindersEnabled} />
        ))}
      </Group>
      <Button
        kind="secondary"
        icon="notifications-outline"
        label={t('reminders.sendTest')}
        onPress={() => showingFailure(samt, sendTest())}
        disabled={!isAllowed}
      />
    </Page>
  );
}

function WindowReminder({ id, disabled }: { id: WindowId; disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const samt = useSamt();
  const window = useSamtState((state) => state.windows[id]);
  const prayer = windowName(id, t);
  const hint = window.enabled ? undefined : t('reminders.windowOff');
  return (
    <Toggle
      label={t('reminders.prayerToggle', { prayer })}
      accessibilityHint={hint}
      value={window.reminderEnabled}
      onChange={(enabled) => showingFailure(samt, setWindowReminder(samt, id, enabled))}
      disabled={disabled}
      style={ROW}
    >
      <RowText label={prayer} hint={hint} />
    </Toggle>
  );
}

const styles = StyleSheet.create({ refused: { gap: SPACE.sm } });
