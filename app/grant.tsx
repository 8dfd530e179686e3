export { GrantScreen as default } from '@/components/leave/grant-screen';
