import type { ReactElement } from 'react';

import { useSession } from '@/src/shared/hooks/useSession';

import { InvitationScreen } from './InvitationScreen';
import { OwnerNameScreen } from './OwnerNameScreen';

export function OnboardingScreen(): ReactElement {
  const [invitation] = useSession().invitations;
  return invitation ? <InvitationScreen invitation={invitation} /> : <OwnerNameScreen />;
}
