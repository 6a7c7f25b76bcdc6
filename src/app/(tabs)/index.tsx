export { ScanScreen as default } from '@/components/screens/Scan/ScanScreen';
