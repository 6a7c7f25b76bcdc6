export { TabsLayout as default } from '@/components/screens/Root/TabsLayout';
