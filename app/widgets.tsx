export { WidgetsScreen as default } from '@/components/widgets/widgets-screen';
