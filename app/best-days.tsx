export { BestDaysScreen as default } from '@/components/leave/best-days-screen';
