export { OperatorScreen as default } from '@/components/operator/operator-screen';
