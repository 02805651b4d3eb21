import { mixed } from 'yup';

import type { Menu } from '@/src/api/menus';
import type { RingGroup } from '@/src/api/ring-groups';
import type { Member, Schemas } from '@/src/api/types';
import { formatMemberStatus } from '@/src/shared/lib/member-status';
import { formatQuantity } from '@/src/shared/lib/quantity';
import type { IconName } from '@/src/shared/ui/Icon';

export type Target = Schemas['Target'];
/** A menu key may also text the caller. */
export type KeyTarget = Schemas['KeyTarget'];

/** The rows that a target can refer to. */
export interface TargetDirectory {
  members: Member[];
  groups: RingGroup[];
  menus: Menu[];
}

export interface TargetDescription {
  title: string;
  subtitle: string;
  icon: IconName;
  /** What happens to the call, such as "Ring Bookings". */
  action: string;
}

export const VOICEMAIL_TARGET: Target = { type: 'voicemail', id: null };

export const targetSchema = mixed<Target>().required();
export const keyTargetSchema = mixed<KeyTarget>().required();

export function isSameTarget(first: Target, second: KeyTarget | null | undefined): boolean {
  return first.type === second?.type && first.id === second.id;
}

export function formatOnlineCount({ memberIds }: RingGroup, members: Member[]): string {
  if (memberIds.length === 0) return 'Nobody to ring';
  const onlineMembers = members.filter(
    ({ id, status }) => status === 'online' && memberIds.includes(id),
  );
  return `${onlineMembers.length} of ${memberIds.length} online`;
}

function formatKeyCount({ options }: Menu): string {
  return options.length > 0 ? formatQuantity(options.length, 'key') : 'No keys';
}

/** A row that `directory` lacks, because it is loading or deleted, is described by its type. */
export function describeTarget(target: KeyTarget, directory: TargetDirectory): TargetDescription {
  switch (target.type) {
    case 'member': {
      const member = directory.members.find(({ id }) => id === target.id);
      const title = member?.displayName ?? 'Team member';
      const subtitle = member ? formatMemberStatus(member) : '';
      return { title, subtitle, icon: 'account-outline', action: `Ring ${title}` };
    }
    case 'group': {
      const group = directory.groups.find(({ id }) => id === target.id);
      const title = group?.name ?? 'Ring group';
      const subtitle = group ? `Ring group · ${formatOnlineCount(group, directory.members)}` : '';
      const action = `Ring ${group?.name ?? 'a group'}`;
      return { title, subtitle, icon: 'account-multiple-outline', action };
    }
    case 'menu': {
      const menu = directory.menus.find(({ id }) => id === target.id);
      const title = menu?.name ?? 'Menu';
      const subtitle = menu ? `Menu · ${formatKeyCount(menu)}` : '';
      return { title, subtitle, icon: 'room-service-outline', action: `Play ${title}` };
    }
    case 'text':
      return {
        title: 'Text the caller',
        subtitle: target.body ?? 'Send a link, your address or hours',
        icon: 'message-text-outline',
        action: 'Text the caller',
      };
    case 'voicemail':
      return {
        title: 'Voicemail',
        subtitle: 'Leave a message',
        icon: 'voicemail',
        action: 'Send to voicemail',
      };
  }
}
