export { RemindersScreen as default } from '@/components/reminders/reminders-screen';
