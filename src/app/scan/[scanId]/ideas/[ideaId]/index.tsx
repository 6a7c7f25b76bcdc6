export { IdeaDetailScreen as default } from '@/components/screens/IdeaDetail/IdeaDetailScreen';
