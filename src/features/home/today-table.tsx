import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Group } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { RADIUS, SPACE } from '@/constants/tokens';
import { nextEvent, soundStatus } from '@/features/silencing/sound-status';
import type { SamtState } from '@/features/state/samt';
import { useSamt, useSamtState, useTimeText } from '@/features/state/samt-context';
import { openEditor } from '@/features/windows/open-editor';
import {
  hasFridayGap,
  hasTimes,
  windowIdsOn,
  type WindowId,
} from '@/features/windows/prayer-window';
import { timesText, windowName } from '@/features/windows/window-text';
import { usePalette } from '@/hooks/use-palette';
import { wallClock, type Zone } from '@/lib/wall-clock';

export function TodayTable(): ReactElement {
  const zone = useSamt().services.silencer;
  const text = useTimeText();
  const now = useSamtState((state) => state.now);
  const highlighted = useSamtState((state) => runningOrNextToday(state, zone));
  const today = wallClock(zone, now);
  return (
    <Group title={text.date(today)}>
      <View style={styles.rows}>
        {windowIdsOn(today.day()).map((id) => (
          <TodayRow key={id} id={id} isHighlighted={id === highlighted} />
        ))}
      </View>
    </Group>
  );
}

function runningOrNextToday(state: SamtState, zone: Zone): string | null {
  const status = soundStatus(state);
  if (status.kind === 'silenced') return status.windowId;
  const next = nextEvent(state.alarms, status);
  return next && wallClock(zone, next.fireAt).isSame(wallClock(zone, state.now), 'day')
    ? next.windowId
    : null;
}

function TodayRow({ id, isHighlighted }: { id: WindowId; isHighlighted: boolean }): ReactElement {
  const { t } = useTranslation();
  const text = useTimeText();
  const palette = usePalette();
  const window = useSamtState((state) => state.windows[id]);
  const isGap = useSamtState((state) => id === 'jumuah' && hasFridayGap(state.windows));

  const name = windowName(id, t);
  const times = timesText(window, t, text);
  const onOrOff = t(window.enabled ? 'prayers.on' : 'prayers.off');
  const gapHint = isGap ? t('prayers.fridayGap') : null;
  const plainTone = window.enabled ? 'ink' : 'muted';
  const look = { tone: isHighlighted ? 'accent' : plainTone, bold: isHighlighted } as const;
  return (
    <Tappable
      aria-label={[name, times, onOrOff, gapHint].filter(Boolean).join(', ')}
      onPress={() => openEditor(id)}
      style={[
        styles.row,
        isHighlighted && { backgroundColor: palette.highlight, borderColor: palette.gold },
      ]}
    >
      <View style={styles.line}>
        <View style={styles.words}>
          <AppText {...look}>{name}</AppText>
          <AppText {...look}>{times}</AppText>
        </View>
        {hasTimes(window) && !window.enabled ? (
          <AppText size="hint" tone="muted" bold>
            {onOrOff}
          </AppText>
        ) : (
          <Icon name={window.enabled ? 'notifications-off' : 'add-circle-outline'} />
        )}
      </View>
      {gapHint && (
        <AppText size="hint" tone="accent" bold>
          {gapHint}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  rows: { padding: SPACE.sm },
  row: {
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderStartWidth: 3,
    borderColor: 'transparent',
    borderRadius: RADIUS.field,
  },
  line: { flexDirection: 'row', alignItems: 'center', minHeight: 40, gap: SPACE.md },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
