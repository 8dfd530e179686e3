export { PhoneHoursScreen as default } from '@/components/profile/phone-hours-screen';
