export { LicencesScreen as default } from '@/components/licences/licences-screen';
