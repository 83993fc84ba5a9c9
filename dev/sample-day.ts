import { finishOnboarding } from '@/features/onboarding/onboarding-actions';
import { launch } from '@/features/state/launch';
import { createSamt } from '@/features/state/samt';
import { WINDOW_IDS } from '@/features/windows/prayer-window';
import { clearWindow, saveWindow } from '@/features/windows/window-actions';

import { setPermission } from '../test/phone/phone-events';
import { parseRange } from '../test/runner/actions';
import { USUAL_WINDOWS } from '../test/runner/usual-windows';
import { phone, services } from './preview-phone';

/** Sets the phone up as a user would have, through the app's own actions, and opens Home. */
export async function loadSampleDay(): Promise<void> {
  for (const permission of ['dnd', 'exact', 'notifications'] as const)
    setPermission(phone, permission, true);
  const samt = createSamt(services);
  await launch(samt);
  await finishOnboarding(samt);
  for (const id of WINDOW_IDS) await clearWindow(samt, id);
  for (const id of WINDOW_IDS)
    await saveWindow(samt, id, { ...parseRange(USUAL_WINDOWS[id]), enabled: true });
  location.assign('/');
}
