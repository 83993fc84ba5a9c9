import type { Samt } from '@/features/state/samt';
import { saveSchedule } from '@/features/state/store-sync';

import { UNSET, type PrayerWindow, type WindowDraft, type WindowId } from './prayer-window';
import { refusalOf, type Refusal } from './window-rules';

/** Resolves to the reason if the window is refused, and then nothing has changed. */
export async function saveWindow(
  samt: Samt,
  id: WindowId,
  draft: Partial<WindowDraft>,
): Promise<Refusal | null> {
  const { windows } = samt.state.getState();
  const refusal = refusalOf({ ...windows[id], ...draft }, windows);
  if (!refusal) await changeWindow(samt, id, draft);
  return refusal;
}

/** Switching off is never refused. */
export async function setWindowEnabled(
  samt: Samt,
  id: WindowId,
  enabled: boolean,
): Promise<Refusal | null> {
  if (enabled) return saveWindow(samt, id, { enabled });
  await changeWindow(samt, id, { enabled });
  return null;
}

export function clearWindow(samt: Samt, id: WindowId): Promise<void> {
  return changeWindow(samt, id, UNSET);
}

export function setWindowReminder(
  samt: Samt,
  id: WindowId,
  reminderEnabled: boolean,
): Promise<void> {
  return changeWindow(samt, id, { reminderEnabled });
}

function changeWindow(samt: Samt, id: WindowId, change: Partial<PrayerWindow>): Promise<void> {
  const { windows } = samt.state.getState();
  const updatedAt = new Date(samt.services.silencer.now()).toISOString();
  return saveSchedule(samt, {
    windows: { ...windows, [id]: { ...windows[id], ...change, updatedAt } },
  });
}
