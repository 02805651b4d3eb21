import type { ReactElement } from 'react';

import { useSession } from '@/src/shared/hooks/useSession';
import { Screen } from '@/src/shared/layout/Screen';
import { Text } from '@/src/shared/ui/Text';

export function DeleteAccountScreen(): ReactElement {
  const { email } = useSession();
  return (
    <Screen title="Delete account">
      <Text>{email}</Text>
    </Screen>
  );
}
