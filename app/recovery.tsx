export { RecoveryScreen as default } from '@/components/storage/recovery-screen';
