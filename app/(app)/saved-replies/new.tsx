export { ReplyEditorScreen as default } from '@/src/features/saved-replies/components/ReplyEditorScreen';
