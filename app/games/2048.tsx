export { MergeScreen as default } from '@/components/games/merge-screen';
