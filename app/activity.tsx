export { ActivityScreen as default } from '@/components/community/activity-screen';
