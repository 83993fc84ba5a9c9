import { router } from 'expo-router';

import type { WindowId } from './prayer-window';

export function openEditor(id: WindowId): void {
  router.navigate(`/prayers/${id}`);
}
