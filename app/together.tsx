export { TogetherScreen as default } from '@/components/together/together-screen';
