import type { ReactElement } from 'react';

import { useIsOwner } from '@/src/shared/hooks/useSession';

import { EmployeeDeletionScreen } from './EmployeeDeletionScreen';
import { OwnerDeletionScreen } from './OwnerDeletionScreen';

export function DeleteAccountScreen(): ReactElement {
  return useIsOwner() ? <OwnerDeletionScreen /> : <EmployeeDeletionScreen />;
}
