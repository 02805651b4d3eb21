export { CheckoutScreen as default } from '@/src/features/numbers/components/CheckoutScreen';
