export { InviteScreen as default } from '@/src/features/team/components/InviteScreen';
