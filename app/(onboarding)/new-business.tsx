export { NewBusinessScreen as default } from '@/src/features/onboarding/components/NewBusinessScreen';
