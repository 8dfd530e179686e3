export { LogoScreen as default } from '@/components/messenger/logo-screen';
