export { LiveCallScreen as default } from '@/src/features/live-call/components/LiveCallScreen';
