import type { Samt } from '@/features/state/samt';
import { refresh, SaveFailed } from '@/features/state/store-sync';

export async function clearLog(samt: Samt): Promise<void> {
  if (!(await samt.services.silencer.clearLog())) throw new SaveFailed();
  await refresh(samt);
}
