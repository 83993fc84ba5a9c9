import { weekPlanText } from '@/features/silencing/week-plan';
import { WINDOW_IDS } from '@/features/windows/prayer-window';
import type { SaveRequest } from '@/modules/silencer/types';

import { readPhoneStatus } from './phone-status';
import { readChangedRecords, type StoredTexts } from './read-records';
import type { Samt, SamtState } from './samt';

type Change = Partial<Pick<SamtState, 'windows' | 'settings'>>;

export class SaveFailed extends Error {}

/** Brings the screens' state up to date with the store, the clock and the phone, in one redraw. */
export async function refresh({ services, state }: Samt): Promise<void> {
  const phoneStatus = await readPhoneStatus(services);
  const read: StoredTexts = JSON.parse(await services.silencer.read());
  state.setState(({ storedTexts, savesInFlight }) => {
    // A read from before a save must not flip back the switch that the user has just moved.
    const { windows, settings } = savesInFlight > 0 ? storedTexts : read;
    const texts = { ...read, windows, settings };
    return {
      ...phoneStatus,
      ...readChangedRecords(texts, storedTexts),
      storedTexts: texts,
      now: services.silencer.now(),
    };
  });
}

/**
 * Stores the windows, the settings and their week plan in one commit, and reschedules. Screens show
 * the change at once, and the stored values again if this throws.
 */
export async function saveSchedule(samt: Samt, change: Change, actionId?: string): Promise<void> {
  if (!(await store(samt, change, actionId))) throw new SaveFailed();
}

async function store(samt: Samt, change: Change, actionId?: string): Promise<boolean> {
  samt.state.setState(({ savesInFlight }) => ({ ...change, savesInFlight: savesInFlight + 1 }));
  try {
    const request: SaveRequest = { ...saveRequest(samt), actionId };
    return await samt.services.silencer.save(JSON.stringify(request));
  } finally {
    samt.state.setState(({ savesInFlight, storedTexts }) => ({
      savesInFlight: savesInFlight - 1,
      storedTexts: { ...storedTexts, windows: undefined, settings: undefined },
    }));
    await refresh(samt);
  }
}

/** Runs the engine's pass, then saves again if a record is damaged or the plan's texts are stale. */
export async function reconcile(samt: Samt): Promise<void> {
  await samt.services.silencer.reconcile();
  await refresh(samt);
  const { plan, unreadableKeys } = saveRequest(samt);
  const { storedTexts, savesInFlight } = samt.state.getState();
  const needsSaving = plan !== storedTexts.plan || unreadableKeys.length > 0;
  // A refusal loses nothing of the user's, and the next pass tries again.
  if (needsSaving && savesInFlight === 0) await store(samt, {});
}

function saveRequest({ state, i18n }: Samt): SaveRequest {
  const current = state.getState();
  return {
    windows: JSON.stringify(WINDOW_IDS.map((id) => current.windows[id])),
    settings: JSON.stringify(current.settings),
    plan: weekPlanText(current, i18n),
    unreadableKeys: [
      ...(current.windowsDamaged ? ['windows'] : []),
      ...(current.settingsDamaged ? ['settings'] : []),
      ...(current.unreadableLogLines.length > 0 ? ['log'] : []),
    ],
    unreadableLogLines: current.unreadableLogLines,
  };
}
