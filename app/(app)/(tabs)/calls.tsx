export { CallsScreen as default } from '@/src/features/calls/components/CallsScreen';
