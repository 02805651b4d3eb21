import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MemberAvatar } from '@/src/shared/components/MemberAvatar';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { Sheet, type SheetProps } from '@/src/shared/feedback/Sheet';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { ChoiceRow } from '@/src/shared/forms/ChoiceRow';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';

import { useMenus } from '../hooks/useMenus';
import { useRingGroups } from '../hooks/useRingGroups';
import { useTargetDirectory } from '../hooks/useTargetDirectory';
import { useCreatedTargetListener } from '../lib/screen-results';
import {
  describeTarget,
  isSameTarget,
  VOICEMAIL_TARGET,
  type KeyTarget,
  type Target,
} from '../lib/targets';
import { AddRow } from './AddRow';

interface TargetSheetProps extends Omit<SheetProps, 'children' | 'scroll'> {
  value: KeyTarget | null | undefined;
  onSelect: (target: Target) => void;
  /** A ring group that cannot be chosen, because it is the one being edited. */
  excludedGroupId?: string;
  /** Further choices, shown first. */
  children?: ReactNode;
}

/**
 * Chooses where a call goes, and closes on selection. A ring group or menu created from it is
 * selected on return, so render it in the screen: another Sheet unmounts its children meanwhile.
 */
export function TargetSheet({
  value,
  onSelect,
  excludedGroupId,
  children,
  ...sheetProps
}: TargetSheetProps) {
  const membersQuery = useMembers();
  const groupsQuery = useRingGroups();
  const menusQuery = useMenus();
  const directory = useTargetDirectory();

  function selectTarget(target: Target): void {
    onSelect(target);
    sheetProps.onClose();
  }

  const params = { resultId: useCreatedTargetListener(selectTarget) };

  function renderTarget(target: Target) {
    const { title, subtitle, icon } = describeTarget(target, directory);
    const member = directory.members.find(({ id }) => id === target.id);
    return (
      <ChoiceRow
        key={target.id}
        role="radio"
        title={title}
        subtitle={subtitle}
        leading={member ? <MemberAvatar member={member} /> : <IconTile icon={icon} />}
        checked={isSameTarget(target, value)}
        onPress={() => selectTarget(target)}
      />
    );
  }

  const skeleton = <ListSkeleton rowCount={2} />;
  return (
    <Sheet {...sheetProps}>
      {children}
      <QueryContent query={groupsQuery} skeleton={skeleton}>
        {(groups) => (
          <ListGroup label="Ring groups">
            {groups
              .filter(({ id }) => id !== excludedGroupId)
              .map(({ id }) => renderTarget({ type: 'group', id }))}
            <AddRow
              label="New ring group"
              onPress={() => router.push({ pathname: '/ring-groups/new', params })}
            />
          </ListGroup>
        )}
      </QueryContent>
      <QueryContent query={membersQuery} skeleton={skeleton}>
        {(members) => (
          <ListGroup label="People">
            {members.map(({ id }) => renderTarget({ type: 'member', id }))}
          </ListGroup>
        )}
      </QueryContent>
      <QueryContent query={menusQuery} skeleton={skeleton}>
        {(menus) => (
          <ListGroup label="Voicemail and menus">
            {renderTarget(VOICEMAIL_TARGET)}
            {menus.map(({ id }) => renderTarget({ type: 'menu', id }))}
            <AddRow
              label="New menu"
              onPress={() => router.push({ pathname: '/menus/new', params })}
            />
          </ListGroup>
        )}
      </QueryContent>
    </Sheet>
  );
}
