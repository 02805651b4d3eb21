export { CallDetailScreen as default } from '@/src/features/calls/components/CallDetailScreen';
