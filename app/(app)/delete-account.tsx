export { DeleteAccountScreen as default } from '@/src/features/account/components/DeleteAccountScreen';
