export { ReportScreen as default } from '@/components/screens/Report/ReportScreen';
