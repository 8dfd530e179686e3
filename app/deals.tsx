export { DealsScreen as default } from '@/components/deals/deals-screen';
