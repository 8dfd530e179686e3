export { WriteScreen as default } from '@/components/community/write-screen';
