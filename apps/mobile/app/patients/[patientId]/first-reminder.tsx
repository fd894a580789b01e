export { FirstReminderScreen as default } from '../../../src/features/reminders/FirstReminderScreen';
