export { RemindersScreen as default } from '../../../src/features/reminders/RemindersScreen';
