import type { ReactElement } from 'react';

import { describeRemoteParty, type RemotePartySource } from '@/src/shared/lib/remote-party';
import { Avatar } from '@/src/shared/ui/Avatar';

interface RemotePartyAvatarProps {
  source: RemotePartySource;
  size?: number;
}

export function RemotePartyAvatar({ source, size }: RemotePartyAvatarProps): ReactElement {
  const { contact, remote } = source;
  const { icon } = describeRemoteParty(source);
  return <Avatar id={contact?.id ?? remote} name={contact?.name} icon={icon} size={size} />;
}
