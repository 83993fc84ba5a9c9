import {
  unsetWindow,
  windowsFrom,
  type WindowId,
  type Windows,
} from '@/features/windows/prayer-window';

import { parseRange } from './runner/actions';

/** Builds the six windows without validation. Those in `ranges` (HH:MM-HH:MM) are enabled. */
export function buildWindows(ranges: Partial<Record<WindowId, string>> = {}): Windows {
  return windowsFrom((id) => {
    const range = ranges[id];
    return range ? { ...unsetWindow(id), ...parseRange(range), enabled: true } : unsetWindow(id);
  });
}
