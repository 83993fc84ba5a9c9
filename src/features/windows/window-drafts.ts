import { MINUTES_PER_DAY } from '@/lib/wall-clock';

import {
  hasTimes,
  lengthOf,
  type WindowDraft,
  type WindowId,
  type Windows,
  type WindowTimes,
} from './prayer-window';
import { LONGEST_WINDOW_MIN, refusalOfTimes } from './window-rules';

const USUAL_LENGTH_MIN = 20;
const JUMUAH_EXTRA_MIN = 30;

/** Where the picker's wheel begins for an unset window. Never saved unless the user confirms it. */
const USUAL_START_HOUR: Record<WindowId, number> = {
  fajr: 5,
  dhuhr: 13,
  asr: 16,
  maghrib: 18,
  isha: 20,
  jumuah: 13,
};

/** What the editor opens with: the saved window, Jumu'ah's suggestion, or no times. */
export function firstDraft(id: WindowId, windows: Windows): WindowDraft {
  const { startMin, endMin, enabled } = windows[id];
  if (hasTimes(windows[id])) return { startMin, endMin, enabled };
  if (id === 'jumuah' && hasTimes(windows.dhuhr)) {
    return { ...timesFrom(windows.dhuhr.startMin, usualLength(id, windows)), enabled: true };
  }
  return { startMin, endMin, enabled: true };
}

/** Picking a start moves a valid window whole, keeps an end that the user chose, or fills one in. */
export function withStart(
  id: WindowId,
  windows: Windows,
  draft: WindowDraft,
  startMin: number,
): WindowDraft {
  if (draft.endMin === null) return { ...draft, ...timesFrom(startMin, usualLength(id, windows)) };
  if (hasTimes(draft) && !refusalOfTimes({ ...draft, id })) {
    return { ...draft, ...timesFrom(startMin, lengthOf(draft)) };
  }
  return { ...draft, startMin };
}

export function pickerTimes(id: WindowId, windows: Windows, draft: WindowDraft): WindowTimes {
  const usual = timesFrom(draft.startMin ?? USUAL_START_HOUR[id] * 60, usualLength(id, windows));
  return { ...usual, endMin: draft.endMin ?? usual.endMin };
}

function usualLength(id: WindowId, { dhuhr }: Windows): number {
  if (id !== 'jumuah') return USUAL_LENGTH_MIN;
  const dhuhrLength = hasTimes(dhuhr) ? lengthOf(dhuhr) : USUAL_LENGTH_MIN;
  return Math.min(dhuhrLength + JUMUAH_EXTRA_MIN, LONGEST_WINDOW_MIN);
}

function timesFrom(startMin: number, length: number): WindowTimes {
  return { startMin, endMin: (startMin + length) % MINUTES_PER_DAY };
}
