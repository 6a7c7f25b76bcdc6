export { PaywallScreen as default } from '@/components/screens/Paywall/PaywallScreen';
