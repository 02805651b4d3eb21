export { BlockedNumbersScreen as default } from '@/src/features/spam/components/BlockedNumbersScreen';
