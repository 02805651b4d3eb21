export { RingGroupEditorScreen as default } from '@/src/features/receptionist/components/RingGroupEditorScreen';
