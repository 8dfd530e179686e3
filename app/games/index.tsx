export { GamesScreen as default } from '@/components/games/games-screen';
