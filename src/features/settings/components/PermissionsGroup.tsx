import type { ReactElement } from 'react';

import { usePermission, type PermissionName } from '@/src/shared/hooks/usePermission';
import { Button } from '@/src/shared/ui/Button';
import type { IconName } from '@/src/shared/ui/Icon';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

export function PermissionsGroup(): ReactElement {
  return (
    <ListGroup label="This phone">
      <PermissionRow
        name="notifications"
        icon="bell-outline"
        title="Notifications"
        warning="Calls ring only while the app is open"
      />
      <PermissionRow
        name="microphone"
        icon="microphone-outline"
        title="Microphone"
        warning="Needed to make and answer calls"
      />
    </ListGroup>
  );
}

interface PermissionRowProps {
  name: PermissionName;
  icon: IconName;
  title: string;
  /** Shown while the permission is missing. */
  warning: string;
}

function PermissionRow({ name, icon, title, warning }: PermissionRowProps): ReactElement {
  const { status, enablePermission } = usePermission(name);
  if (status === undefined || status === 'granted') {
    return <ListRow leading={<IconTile icon={icon} />} title={title} value={status && 'On'} />;
  }
  return (
    <ListRow
      leading={<IconTile icon={icon} tone="warning" />}
      title={title}
      subtitle={warning}
      numberOfLines={3}
      trailing={
        <Button
          label="Turn on"
          aria-label={`Turn on ${title.toLowerCase()}`}
          variant="text"
          size="small"
          onPress={enablePermission}
        />
      }
    />
  );
}
