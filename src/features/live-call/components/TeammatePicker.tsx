import type { ReactElement } from 'react';

import type { Member } from '@/src/api/types';
import { MemberAvatar } from '@/src/shared/components/MemberAvatar';
import { Banner } from '@/src/shared/feedback/Banner';
import { ChoiceRow } from '@/src/shared/forms/ChoiceRow';
import { useCurrentMember } from '@/src/shared/hooks/useSession';
import { formatMemberStatus } from '@/src/shared/lib/member-status';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { canReceiveTransfer, parseExtension } from '../lib/transfers';

interface TeammatePickerProps {
  /** The teammates who match `query`. */
  teammates: Member[];
  query: string;
  selectedId: string | undefined;
  onSelect: (memberId: string) => void;
}

export function TeammatePicker({
  teammates,
  query,
  selectedId,
  onSelect,
}: TeammatePickerProps): ReactElement {
  const ownExtension = useCurrentMember().extension;

  function renderRow(member: Member): ReactElement {
    const rowProps = {
      title: member.displayName,
      subtitle: formatMemberStatus(member),
      leading: <MemberAvatar member={member} />,
    };
    return canReceiveTransfer(member) ? (
      <ChoiceRow
        key={member.id}
        {...rowProps}
        role="radio"
        checked={member.id === selectedId}
        onPress={() => onSelect(member.id)}
      />
    ) : (
      <ListRow key={member.id} {...rowProps} titleColor="textSecondary" />
    );
  }

  if (teammates.length === 0) {
    return <Banner tone="primary" message={describeNoMatch(query, ownExtension)} />;
  }
  return <ListGroup>{teammates.map(renderRow)}</ListGroup>;
}

function describeNoMatch(query: string, ownExtension: string): string {
  const extension = parseExtension(query);
  if (extension === null) return `No teammate matches “${query.trim()}”.`;
  return extension === ownExtension
    ? 'That’s your own extension.'
    : `Nobody on your team has extension ${extension}.`;
}
