export { ChecklistScreen as default } from '@/components/screens/Checklist/ChecklistScreen';
