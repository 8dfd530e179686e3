export { ReturningScreen as default } from '@/components/together/returning-screen';
