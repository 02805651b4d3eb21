export { PortRequestScreen as default } from '@/src/features/numbers/components/PortRequestScreen';
