export { CustomiseScreen as default } from '@/components/customise/customise-screen';
