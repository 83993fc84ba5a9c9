import { v4 as uuid } from 'uuid';

import type { Samt } from './samt';
import type { Settings } from './settings';
import { saveSchedule } from './store-sync';

export function changeSettings(samt: Samt, change: Partial<Settings>): Promise<void> {
  return saveSchedule(samt, { settings: { ...samt.state.getState().settings, ...change } }, uuid());
}
