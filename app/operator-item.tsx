export { ItemScreen as default } from '@/components/operator/item-screen';
