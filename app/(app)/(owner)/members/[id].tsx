export { MemberScreen as default } from '@/src/features/team/components/MemberScreen';
