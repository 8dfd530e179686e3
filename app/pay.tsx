export { PayScreen as default } from '@/components/pay/pay-screen';
