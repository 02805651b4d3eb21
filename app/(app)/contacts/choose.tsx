export { ChooseContactScreen as default } from '@/src/features/contacts/components/ChooseContactScreen';
