export { PortEditorScreen as default } from '@/src/features/ports/components/PortEditorScreen';
