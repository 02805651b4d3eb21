export { PortRequestScreen as default } from '@/src/features/ports/components/PortRequestScreen';
