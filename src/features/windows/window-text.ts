import type { TFunction } from 'i18next';

import type { TimeText } from '@/lib/time-text';

import { hasTimes, isWindowId, type WindowDraft } from './prayer-window';
import { LONGEST_WINDOW_MIN, SHORTEST_WINDOW_MIN, type Refusal } from './window-rules';

/** The name for a window id from the engine, which may be Run check's or lost from a damaged record. */
export function windowName(id: string | null, t: TFunction): string {
  return t(isWindowId(id) || id === 'test' ? `window.${id}` : 'window.unknown');
}

export function timesText(window: WindowDraft, t: TFunction, text: TimeText): string {
  return hasTimes(window) ? text.range(window) : t('prayers.notSet');
}

export function refusalText(refusal: Refusal, t: TFunction, text: TimeText): string {
  switch (refusal.reason) {
    case 'duration':
      return t('refusal.duration', { min: SHORTEST_WINDOW_MIN, max: LONGEST_WINDOW_MIN });
    case 'jumuahLength':
      return t('refusal.jumuahLength', {
        jumuah: text.duration(refusal.jumuahMin),
        dhuhr: text.duration(refusal.dhuhrMin),
      });
    case 'overlap':
      return t('refusal.overlap', {
        prayer: windowName(refusal.other.id, t),
        range: text.range(refusal.other),
      });
    default:
      return t(`refusal.${refusal.reason}`);
  }
}
