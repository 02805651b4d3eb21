export { NewContactScreen as default } from '@/src/features/contacts/components/NewContactScreen';
