export { IdeaPlacesScreen as default } from '@/components/screens/IdeaPlaces/IdeaPlacesScreen';
