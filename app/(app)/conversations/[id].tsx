export { ConversationScreen as default } from '@/src/features/conversation/components/ConversationScreen';
