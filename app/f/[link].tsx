export { FollowScreen as default } from '@/components/family/follow-screen';
