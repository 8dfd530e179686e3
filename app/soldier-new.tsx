export { NewSoldierScreen as default } from '@/components/profile/new-soldier-screen';
