import type { Services } from '@/lib/services';
import type { RingerMode } from '@/modules/silencer/types';

/** What the user can change outside the app. Android announces little of it, so it is read afresh. */
export interface PhoneStatus {
  policyAccess: boolean;
  exactAlarms: boolean;
  notifications: boolean;
  batteryExempt: boolean;
  hibernationExempt: boolean | null;
  ringerMode: RingerMode;
  uses24Hours: boolean;
}

export const UNREAD_PHONE: PhoneStatus = {
  policyAccess: false,
  exactAlarms: false,
  notifications: false,
  batteryExempt: false,
  hibernationExempt: null,
  ringerMode: 'normal',
  uses24Hours: true,
};

export async function readPhoneStatus(services: Services): Promise<PhoneStatus> {
  const { silencer } = services;
  const [policyAccess, exactAlarms, notifications, batteryExempt, hibernationExempt, ringerMode] =
    await Promise.all([
      silencer.hasPolicyAccess(),
      silencer.canScheduleExact(),
      services.notifications.isAllowed(),
      silencer.isBatteryExempt(),
      silencer.isHibernationExempt(),
      silencer.getRingerMode(),
    ]);
  const uses24Hours = services.system.uses24HourClock();
  return {
    policyAccess,
    exactAlarms,
    notifications,
    batteryExempt,
    hibernationExempt,
    ringerMode,
    uses24Hours,
  };
}
