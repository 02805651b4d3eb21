export { PortStatusScreen as default } from '@/src/features/numbers/components/PortStatusScreen';
