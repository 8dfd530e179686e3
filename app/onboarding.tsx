export { OnboardingScreen as default } from '@/components/profile/onboarding-screen';
