import type { Member } from '@/src/api/types';
import { Avatar } from '@/src/shared/ui/Avatar';
import { sizes } from '@/src/theme';

/** Has the size of an IconTile, so that rows of people align with rows of groups and menus. */
export function MemberAvatar({ member }: { member: Member }) {
  return (
    <Avatar
      name={member.displayName}
      id={member.id}
      size={sizes.iconTile}
      presence={member.status}
    />
  );
}
