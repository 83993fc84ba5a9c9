import { v4 as uuid } from 'uuid';

import type { Samt } from '@/features/state/samt';
import { refresh, SaveFailed } from '@/features/state/store-sync';
import type { WindowId } from '@/features/windows/prayer-window';

/** Starts Run check, or resolves to the window that it would run into. */
export async function startCheck(samt: Samt): Promise<WindowId | null> {
  const answer: { started: boolean; overlap: WindowId | null } = JSON.parse(
    await samt.services.silencer.startCheck(uuid()),
  );
  await refresh(samt);
  if (!answer.started && !answer.overlap) throw new SaveFailed();
  return answer.overlap;
}
