export { KeepScreen as default } from '@/components/together/keep-screen';
