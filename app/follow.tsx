export { JoinScreen as default } from '@/components/together/join-screen';
