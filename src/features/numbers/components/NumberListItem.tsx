import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PhoneNumber } from '@/src/api/types';
import { useTargetDescription } from '@/src/features/receptionist/hooks/useTargetDescription';
import { Skeleton } from '@/src/shared/feedback/Skeleton';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';

import { NUMBER_BADGES } from '../lib/states';
import { NumberDetail, NumberListCard } from './NumberListCard';

/** Two NumberDetail rows and the gap between them. */
const DETAILS_HEIGHT = 44;

function summarizeNames(names: string[]): string {
  return names.length > 3 ? `${names[0]} and ${names.length - 1} others` : names.join(', ');
}

export function NumberListItem({ number }: { number: PhoneNumber }): ReactElement {
  return (
    <NumberListCard
      label={number.label}
      badge={NUMBER_BADGES[number.state]}
      title={formatPhoneNumber(number.e164)}
      onPress={() => router.push(`/numbers/${number.id}`)}
    >
      <NumberDetails number={number} />
    </NumberListCard>
  );
}

function NumberDetails({ number }: { number: PhoneNumber }): ReactElement {
  const route = useTargetDescription(number.route);
  const { data: members = [], isLoading } = useMembers();
  const memberNames = members
    .filter((member) => number.assignedMemberIds.includes(member.id))
    .map((member) => member.displayName);

  if (isLoading) return <Skeleton width="70%" height={DETAILS_HEIGHT} />;
  return (
    <>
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
    </>
  );
}
