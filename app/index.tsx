export { StartRedirect as default } from '@/src/features/shell/components/StartRedirect';
