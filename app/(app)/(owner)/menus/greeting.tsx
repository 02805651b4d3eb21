export { GreetingRecorderScreen as default } from '@/src/features/receptionist/components/GreetingRecorderScreen';
