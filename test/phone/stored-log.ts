import type { SimulatedPhone } from './simulated-phone';

export interface StoredRow {
  id: string;
  at: string;
  windowId: string | null;
  action: string;
  detail: string;
}

/** The activity log as it is on disk, oldest first. */
export function storedLog(phone: SimulatedPhone): StoredRow[] {
  return phone.state.disk.log?.split('\n').map((line) => JSON.parse(line)) ?? [];
}
