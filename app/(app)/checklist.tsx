export { ChecklistScreen as default } from '@/src/features/checklist/components/ChecklistScreen';
