export { NumberSearchScreen as default } from '@/src/features/numbers/components/NumberSearchScreen';
