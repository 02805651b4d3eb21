export { HoursEditorScreen as default } from '@/src/features/availability/components/HoursEditorScreen';
