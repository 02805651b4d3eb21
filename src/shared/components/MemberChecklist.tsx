import type { Member } from '@/src/api/types';
import { Checklist, type ChecklistProps } from '@/src/shared/forms/Checklist';
import { formatMemberStatus } from '@/src/shared/lib/member-status';

import { MemberAvatar } from './MemberAvatar';

export function MemberChecklist({
  members,
  ...checklistProps
}: Omit<ChecklistProps, 'options'> & { members: Member[] }) {
  const options = members.map((member) => ({
    id: member.id,
    title: member.displayName,
    subtitle: formatMemberStatus(member),
    leading: <MemberAvatar member={member} />,
  }));
  return <Checklist {...checklistProps} options={options} />;
}
