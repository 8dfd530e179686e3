export { MatchScreen as default } from '@/components/together/match-screen';
