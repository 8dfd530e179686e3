export { HelplinesScreen as default } from '@/components/more/helplines-screen';
