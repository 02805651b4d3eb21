export { NewMessageScreen as default } from '@/src/features/inbox/components/NewMessageScreen';
