import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

import { showToast } from '@/components/toasts';

import type { Samt } from './samt';
import { SaveFailed } from './store-sync';

/** Every action that a screen starts goes through here, so that none fails unseen. */
export function showingFailure({ i18n }: Samt, action: Promise<unknown>): void {
  action.catch((error: unknown) => {
    showToast(
      'bad',
      i18n.t(error instanceof SaveFailed ? 'common.saveFailed' : 'common.actionFailed'),
    );
  });
}

export function buzz({ state }: Samt, feel: 'Confirm' | 'Reject'): void {
  // A buzz during the prayer is the very thing that Samt is for preventing.
  if (state.getState().silence) return;
  // Older phones lack these effects, and no outcome depends on them.
  performAndroidHapticsAsync(AndroidHaptics[feel]).catch(() => {});
}
