export { AutoRepliesScreen as default } from '@/src/features/auto-replies/components/AutoRepliesScreen';
