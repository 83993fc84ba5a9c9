export const FEWEST_REMINDER_MINUTES = 1;
export const MOST_REMINDER_MINUTES = 60;

/** The settings that shape the schedule. The language and the onboarding flag are preferences. */
export interface Settings {
  masterEnabled: boolean;
  remindersEnabled: boolean;
  reminderMinutes: number;
}

export const FIRST_RUN_SETTINGS: Settings = {
  masterEnabled: true,
  remindersEnabled: false,
  reminderMinutes: 10,
};

export function isReminderLead(minutes: number | null): minutes is number {
  return minutes !== null && minutes >= FEWEST_REMINDER_MINUTES && minutes <= MOST_REMINDER_MINUTES;
}
