export { InviteScreen as default } from '@/components/together/invite-screen';
