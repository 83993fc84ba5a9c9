import type { WindowId } from '@/features/windows/prayer-window';

export const USUAL_WINDOWS: Record<WindowId, string> = {
  fajr: '05:45-06:05',
  dhuhr: '13:00-13:20',
  asr: '15:30-16:00',
  maghrib: '18:00-18:15',
  isha: '19:45-20:10',
  jumuah: '13:00-14:00',
};

export const SET_USUAL_WINDOWS = Object.entries(USUAL_WINDOWS).map(
  ([id, range]) => `set ${id} ${range}`,
);
