export { TermsScreen as default } from '@/components/about/terms-screen';
