export { EditScreen as default } from '@/components/community/edit-screen';
