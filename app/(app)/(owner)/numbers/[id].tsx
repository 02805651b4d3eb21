export { NumberEditorScreen as default } from '@/src/features/numbers/components/NumberEditorScreen';
