import type { TFunction } from 'i18next';

import { nextEvent, type SoundStatus } from '@/features/silencing/sound-status';
import type { SamtState } from '@/features/state/samt';
import { enabledWindows, hasTimes } from '@/features/windows/prayer-window';
import { windowName } from '@/features/windows/window-text';
import type { TimeText } from '@/lib/time-text';
import {
  calendarDaysBetween,
  MINUTE_MS,
  minuteOfDay,
  wallClock,
  type Zone,
} from '@/lib/wall-clock';

interface Wording {
  t: TFunction;
  text: TimeText;
  zone: Zone;
}

interface Lines {
  main: string;
  aside?: string;
}

export function statusLines(status: SoundStatus, { t, text, zone }: Wording): Lines {
  if (status.kind === 'normal') return { main: t('home.status.normal') };
  const prayer = windowName(status.windowId, t);
  switch (status.kind) {
    case 'silenced': {
      const time = text.time(minuteOfDay(wallClock(zone, status.until)));
      return { main: t('home.status.silenced', { prayer, time }) };
    }
    case 'changedByUser':
      return {
        main: t('home.status.changedByUser', { prayer }),
        aside: t('home.changedByUserHint'),
      };
    default:
      return {
        main: t(`home.status.${status.kind}`, { prayer }),
        aside: t(`problem.${status.problem}.advice`),
      };
  }
}

/** The next event and how long until it, or why there is none. */
export function nextEventLines(
  state: SamtState,
  status: SoundStatus,
  { t, text, zone }: Wording,
): Lines {
  if (!state.settings.masterEnabled && !state.check) return { main: t('home.masterOff') };
  const event = nextEvent(state.alarms, status);
  if (!event) {
    if (!Object.values(state.windows).some(hasTimes)) return { main: t('home.noWindows') };
    return {
      main: t(
        enabledWindows(state.windows).length > 0 ? 'home.nothingScheduled' : 'home.noneEnabled',
      ),
    };
  }
  const then = wallClock(zone, event.fireAt);
  const day =
    (['today', 'tomorrow'] as const)[calendarDaysBetween(wallClock(zone, state.now), then)] ??
    'later';
  const minutesLeft = Math.max(1, Math.ceil((event.fireAt - state.now) / MINUTE_MS));
  return {
    main: t(`home.next.${event.kind === 'end' ? 'end' : day}`, {
      prayer: windowName(event.windowId, t),
      time: text.time(minuteOfDay(then)),
      weekday: text.weekday(then),
    }),
    aside: t('home.next.countdown', { duration: text.duration(minutesLeft) }),
  };
}
