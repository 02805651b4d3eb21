export { VoicemailGreetingScreen as default } from '@/src/features/settings/components/VoicemailGreetingScreen';
