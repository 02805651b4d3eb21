export { ContactDetailScreen as default } from '@/src/features/contacts/components/ContactDetailScreen';
