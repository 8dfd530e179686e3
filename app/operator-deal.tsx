export { DealScreen as default } from '@/components/operator/deal-screen';
