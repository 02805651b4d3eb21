export { DialpadScreen as default } from '@/src/features/calls/components/DialpadScreen';
