export { MenusScreen as default } from '@/src/features/receptionist/components/MenusScreen';
