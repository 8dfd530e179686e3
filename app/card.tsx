export { CardScreen as default } from '@/components/cards/card-screen';
