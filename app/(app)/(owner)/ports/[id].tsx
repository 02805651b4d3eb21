export { PortStatusScreen as default } from '@/src/features/ports/components/PortStatusScreen';
