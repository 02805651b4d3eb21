export { ImportScreen as default } from '@/src/features/contacts/components/ImportScreen';
