export { ProfileScreen as default } from '@/src/features/settings/components/ProfileScreen';
