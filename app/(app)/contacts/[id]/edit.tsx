export { EditContactScreen as default } from '@/src/features/contacts/components/EditContactScreen';
