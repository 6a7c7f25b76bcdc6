export { FranchiseScreen as default } from '@/components/screens/Franchise/FranchiseScreen';
