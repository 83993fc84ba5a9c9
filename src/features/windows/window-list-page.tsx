import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/page';
import { showToast } from '@/components/toasts';
import { Group } from '@/components/ui/group';
import { IconTile, type Glyph } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { ROW, RowText } from '@/components/ui/row';
import { Tappable } from '@/components/ui/tappable';
import { Toggle } from '@/components/ui/toggle';
import { SPACE } from '@/constants/tokens';
import { buzz, showingFailure } from '@/features/state/feedback';
import { useSamt, useSamtState, useTimeText } from '@/features/state/samt-context';

import { openEditor } from './open-editor';
import {
  hasFridayGap,
  hasTimes,
  WINDOW_IDS,
  type PrayerWindow,
  type WindowId,
} from './prayer-window';
import { setWindowEnabled } from './window-actions';
import { refusalText, timesText, windowName } from './window-text';

const ICONS: Record<WindowId, Glyph> = {
  fajr: 'sparkles-outline',
  dhuhr: 'sunny-outline',
  asr: 'partly-sunny-outline',
  maghrib: 'cloudy-night-outline',
  isha: 'moon-outline',
  jumuah: 'people-outline',
};

export function WindowListPage(): ReactElement {
  const { t } = useTranslation();
  const windows = useSamtState((state) => state.windows);
  return (
    <Page title={t('prayers.title')} subtitle={t('prayers.subtitle')}>
      {!Object.values(windows).some(hasTimes) && <Notice title={t('prayers.empty')} />}
      <Group>
        {WINDOW_IDS.map((id) => (
          <WindowRow key={id} window={windows[id]} />
        ))}
      </Group>
      {hasFridayGap(windows) && (
        <Notice
          title={t('prayers.fridayGap')}
          hint={t('prayers.fridayGapHint')}
          onPress={() => openEditor('jumuah')}
        />
      )}
    </Page>
  );
}

function WindowRow({ window }: { window: PrayerWindow }): ReactElement {
  const { t } = useTranslation();
  const samt = useSamt();
  const text = useTimeText();
  const prayer = windowName(window.id, t);

  async function switchTo(enabled: boolean): Promise<void> {
    if (!hasTimes(window)) return openEditor(window.id);
    const refusal = await setWindowEnabled(samt, window.id, enabled);
    if (!refusal) return;
    buzz(samt, 'Reject');
    showToast('bad', refusalText(refusal, t, text));
  }

  return (
    <View style={styles.row}>
      <Tappable onPress={() => openEditor(window.id)} style={[ROW, styles.opener]}>
        <IconTile name={ICONS[window.id]} tone={window.enabled ? 'accent' : 'muted'} />
        <RowText label={prayer} hint={timesText(window, t, text)} bold />
      </Tappable>
      <Toggle
        label={t('prayers.toggle', { prayer })}
        value={window.enabled}
        onChange={(enabled) => showingFailure(samt, switchTo(enabled))}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  opener: { flex: 1 },
  toggle: { paddingEnd: SPACE.lg },
});
