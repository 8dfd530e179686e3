export { FiguresScreen as default } from '@/components/home/figures-screen';
