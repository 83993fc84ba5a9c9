import type { Samt } from '@/features/state/samt';
import { reconcile } from '@/features/state/store-sync';

export const PERMISSIONS = ['policyAccess', 'exactAlarms', 'notifications'] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** Asks in a dialog where Android has one, and otherwise opens the permission's settings page. */
export async function askFor(samt: Samt, permission: Permission): Promise<void> {
  const { notifications, system } = samt.services;
  const wasAnswered =
    permission === 'notifications' && (await notifications.request()) === 'answered';
  await (wasAnswered ? reconcile(samt) : system.openSettings(permission));
}
