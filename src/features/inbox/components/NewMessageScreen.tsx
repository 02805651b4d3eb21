import type { ReactElement } from 'react';

import type { PhoneNumber } from '@/src/api/types';
import { SuspendedState } from '@/src/features/billing/components/SuspendedState';
import { NoNumbersState } from '@/src/features/numbers/components/NoNumbersState';
import { PortingNumberState } from '@/src/features/ports/components/PortingNumberState';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { useCallingNumbers } from '@/src/shared/hooks/useCallingNumbers';
import { useNumbers } from '@/src/shared/hooks/useNumbers';
import { Screen } from '@/src/shared/layout/Screen';

import { NewMessageForm } from './NewMessageForm';

function renderNoActiveNumber(heldNumbers: PhoneNumber[]): ReactElement {
  if (heldNumbers.some(({ state }) => state === 'suspended')) return <SuspendedState />;
  if (heldNumbers.some(({ state }) => state === 'porting')) return <PortingNumberState />;
  return <NoNumbersState />;
}

export function NewMessageScreen(): ReactElement {
  const numbersQuery = useNumbers();
  const { numbers, selectedNumber, selectNumber } = useCallingNumbers();
  if (numbers && selectedNumber) {
    return (
      <NewMessageForm
        numbers={numbers}
        selectedNumber={selectedNumber}
        onSelectNumber={selectNumber}
      />
    );
  }
  return (
    <Screen title="New message" back="close">
      <QueryContent query={numbersQuery}>{renderNoActiveNumber}</QueryContent>
    </Screen>
  );
}
