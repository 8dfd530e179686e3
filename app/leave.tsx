export { LeaveScreen as default } from '@/components/leave/leave-screen';
