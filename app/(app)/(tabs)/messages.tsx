export { MessagesScreen as default } from '@/src/features/messages/components/MessagesScreen';
