export { RemindersPage as default } from '@/features/reminders/reminders-page';
