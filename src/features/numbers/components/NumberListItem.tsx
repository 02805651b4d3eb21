import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PhoneNumber } from '@/src/api/types';
import { useTargetDescription } from '@/src/features/receptionist/hooks/useTargetDescription';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';

import { NUMBER_BADGES } from '../lib/states';
import { NumberDetail, NumberListCard } from './NumberListCard';

function summarizeNames(names: string[]): string {
  return names.length > 3 ? `${names[0]} and ${names.length - 1} others` : names.join(', ');
}

export function NumberListItem({ number }: { number: PhoneNumber }): ReactElement {
  const route = useTargetDescription(number.route);
  const { data: members = [] } = useMembers();
  const memberNames = members
    .filter((member) => number.assignedMemberIds.includes(member.id))
    .map((member) => member.displayName);

  return (
    <NumberListCard
      label={number.label}
      badge={NUMBER_BADGES[number.state]}
      title={formatPhoneNumber(number.e164)}
      onPress={() => router.push(`/numbers/${number.id}`)}
    >
      {number.state === 'suspended' ? (
        <NumberDetail
          icon="phone-off-outline"
          label="Calls are rejected until you pay"
          color="error"
        />
      ) : (
        <NumberDetail icon="phone-incoming-outline" label="Calls go to" value={route.title} />
      )}
      <NumberDetail
        icon="account-multiple-outline"
        label="Assigned to"
        value={number.assignedMemberIds.length > 0 ? summarizeNames(memberNames) : 'nobody'}
      />
    </NumberListCard>
  );
}
