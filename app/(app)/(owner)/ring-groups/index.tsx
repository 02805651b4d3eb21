export { RingGroupsScreen as default } from '@/src/features/receptionist/components/RingGroupsScreen';
