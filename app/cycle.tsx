export { CycleScreen as default } from '@/components/cycle/cycle-screen';
