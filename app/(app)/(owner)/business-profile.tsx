export { BusinessDetailsScreen as default } from '@/src/features/settings/components/BusinessDetailsScreen';
