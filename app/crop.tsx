export { CropScreen as default } from '@/components/crop/crop-screen';
