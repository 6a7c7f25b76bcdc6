export { FloorPlanScreen as default } from '@/components/screens/FloorPlan/FloorPlanScreen';
