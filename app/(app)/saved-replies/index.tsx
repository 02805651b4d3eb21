export { SavedRepliesScreen as default } from '@/src/features/saved-replies/components/SavedRepliesScreen';
