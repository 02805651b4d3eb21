export { AvailabilityScreen as default } from '@/src/features/availability/components/AvailabilityScreen';
