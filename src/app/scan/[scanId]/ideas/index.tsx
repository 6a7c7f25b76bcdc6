export { IdeasScreen as default } from '@/components/screens/Ideas/IdeasScreen';
