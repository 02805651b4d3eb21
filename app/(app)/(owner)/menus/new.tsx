export { MenuEditorScreen as default } from '@/src/features/receptionist/components/MenuEditorScreen';
