export { BestSpotsScreen as default } from '@/components/screens/BestSpots/BestSpotsScreen';
