export { EventScreen as default } from '@/components/schedule/event-screen';
