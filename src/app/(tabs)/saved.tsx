export { SavedScreen as default } from '@/components/screens/Saved/SavedScreen';
