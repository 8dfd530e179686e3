export { ChangesScreen as default } from '@/components/together/changes-screen';
