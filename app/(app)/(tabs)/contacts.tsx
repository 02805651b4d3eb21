export { ContactsScreen as default } from '@/src/features/contacts/components/ContactsScreen';
