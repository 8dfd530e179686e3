export { LinkScreen as default } from '@/components/together/link-screen';
