export { NumbersScreen as default } from '@/src/features/numbers/components/NumbersScreen';
