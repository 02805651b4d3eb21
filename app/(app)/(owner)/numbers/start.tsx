export { NumberStartScreen as default } from '@/src/features/numbers/components/NumberStartScreen';
