import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type Glyph } from '@/components/ui/icon';
import { RowText } from '@/components/ui/row';
import { Toggle } from '@/components/ui/toggle';
import { RADIUS, SPACE } from '@/constants/tokens';
import { soundStatus } from '@/features/silencing/sound-status';
import { buzz, showingFailure } from '@/features/state/feedback';
import { useSamt, useSamtState, useTimeText } from '@/features/state/samt-context';
import { changeSettings } from '@/features/state/settings-actions';
import { usePalette } from '@/hooks/use-palette';
import type { RingerMode } from '@/modules/silencer/types';

import { nextEventLines, statusLines } from './status-text';

const RINGER_ICONS: Record<RingerMode, Glyph> = {
  normal: 'notifications-outline',
  vibrate: 'phone-portrait-outline',
  silent: 'notifications-off-outline',
};

export function StatusCard(): ReactElement {
  const { t } = useTranslation();
  const samt = useSamt();
  const state = useSamtState((whole) => whole);
  const palette = usePalette();
  const wording = { t, text: useTimeText(), zone: samt.services.silencer };
  const status = soundStatus(state);
  const current = statusLines(status, wording);
  const next = nextEventLines(state, status, wording);

  async function switchMaster(masterEnabled: boolean): Promise<void> {
    await changeSettings(samt, { masterEnabled });
    buzz(samt, 'Confirm');
  }

  return (
    <View style={[styles.card, { backgroundColor: palette.hero }]}>
      <Toggle
        label={t('home.master')}
        value={state.settings.masterEnabled}
        onChange={(enabled) => showingFailure(samt, switchMaster(enabled))}
        onTone="gold"
      >
        <RowText label={t('home.master')} tone="onHeroMuted" />
      </Toggle>
      <View role="status" aria-live="polite" style={styles.status}>
        <Icon
          name={RINGER_ICONS[status.kind === 'silenced' ? 'silent' : state.ringerMode]}
          tone="gold"
          size={28}
        />
        <AppText
          size={status.kind === 'normal' ? 'display' : 'title'}
          tone={'problem' in status ? 'onHeroDanger' : 'onHero'}
          bold
        >
          {current.main}
        </AppText>
        {current.aside && <AppText tone="onHero">{current.aside}</AppText>}
      </View>
      <View>
        <AppText tone="gold" bold>
          {next.main}
        </AppText>
        {next.aside && (
          <AppText size="hint" tone="onHeroMuted">
            {next.aside}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 230,
    gap: SPACE.sm,
    padding: SPACE.xl,
    paddingTop: SPACE.md,
    borderRadius: RADIUS.hero,
  },
  status: { flexGrow: 1, alignItems: 'flex-start', justifyContent: 'flex-end', gap: SPACE.xs },
});
