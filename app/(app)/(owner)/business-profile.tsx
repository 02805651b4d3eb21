export { BusinessProfileScreen as default } from '@/src/features/settings/components/BusinessProfileScreen';
