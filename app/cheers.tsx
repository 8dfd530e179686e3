export { CheersScreen as default } from '@/components/cheers/cheers-screen';
