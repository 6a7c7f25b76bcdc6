export { MoneyPlanScreen as default } from '@/components/screens/MoneyPlan/MoneyPlanScreen';
