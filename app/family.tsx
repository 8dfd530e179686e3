export { FamilyScreen as default } from '@/components/family/family-screen';
