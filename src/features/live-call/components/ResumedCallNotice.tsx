import type { ReactElement } from 'react';

import type { Call } from '@/src/api/types';
import { Text } from '@/src/shared/ui/Text';

import { useTransferSteps } from '../hooks/useTransferSteps';
import { getShortRemoteName } from '../lib/call-text';
import { describeTransferFailure } from '../lib/transfers';

export function ResumedCallNotice({ call }: { call: Call }): ReactElement {
  const failure = describeTransferFailure(useTransferSteps(call));
  const status = `You’re back with ${getShortRemoteName(call)}.`;
  return (
    <Text role="status" aria-live="polite" color="accent" align="center" numberOfLines={2}>
      {failure ? `${failure}. ${status}` : status}
    </Text>
  );
}
