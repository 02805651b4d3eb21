export { BillingScreen as default } from '@/src/features/billing/components/BillingScreen';
