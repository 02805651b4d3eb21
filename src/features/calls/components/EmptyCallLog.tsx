import type { ReactElement } from 'react';

import type { CallFilter } from '@/src/api/calls';
import type { PhoneNumber } from '@/src/api/types';
import { NoNumbersState } from '@/src/features/numbers/components/NoNumbersState';
import { PortingNumberState } from '@/src/features/ports/components/PortingNumberState';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';

interface EmptyCallLogProps {
  filter: CallFilter;
  query?: string;
  /** The numbers that the log covers. */
  numbers: PhoneNumber[];
}

export function EmptyCallLog({ filter, query, numbers }: EmptyCallLogProps): ReactElement {
  if (query) {
    return (
      <EmptyState
        icon="magnify"
        title="No matching calls"
        message="Try another name or company, or any part of a number."
      />
    );
  }
  const [firstNumber] = numbers;
  if (!firstNumber) return <NoNumbersState />;
  if (numbers.every(({ state }) => state === 'porting')) return <PortingNumberState />;

  if (firstNumber.state === 'released') {
    return (
      <EmptyState
        icon="phone-off-outline"
        title="No calls to show"
        message="This number was released, so it gets no new calls."
      />
    );
  }
  if (filter === 'missed') {
    return (
      <EmptyState
        icon="phone-check-outline"
        title="No missed calls"
        message="Calls that nobody answers show up here, so you can call back."
      />
    );
  }
  if (filter === 'voicemail') {
    return (
      <EmptyState
        icon="voicemail"
        title="No voicemail"
        message="When a caller leaves a message, you can play it here."
      />
    );
  }
  if (filter === 'recorded') {
    return (
      <EmptyState
        icon="record-circle-outline"
        title="No recorded calls"
        message="Tap Record during a call, and you can play it here afterwards."
      />
    );
  }
  const dialedNumber =
    numbers.length === 1 ? formatPhoneNumber(firstNumber.e164) : 'your business numbers';
  return (
    <EmptyState
      icon="phone-outline"
      badgeIcon="dialpad"
      title="No calls yet"
      message={`Calls to ${dialedNumber} show up here. Tap the dialpad to make your first call.`}
    />
  );
}
