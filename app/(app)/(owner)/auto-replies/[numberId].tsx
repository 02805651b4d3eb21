export { AutoRepliesEditorScreen as default } from '@/src/features/auto-replies/components/AutoRepliesEditorScreen';
