export { BrandScreen as default } from '@/components/screens/Franchise/BrandScreen';
