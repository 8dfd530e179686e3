export { DigScreen as default } from '@/components/games/dig-screen';
