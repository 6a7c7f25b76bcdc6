export { CompareScreen as default } from '@/components/screens/Compare/CompareScreen';
