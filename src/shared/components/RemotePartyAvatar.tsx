import type { ReactElement } from 'react';

import { describeRemoteParty, type RemotePartySource } from '@/src/shared/lib/remote-party';
import { Avatar } from '@/src/shared/ui/Avatar';

interface RemotePartyAvatarProps {
  source: RemotePartySource;
  size?: number;
}

export function RemotePartyAvatar({ source, size }: RemotePartyAvatarProps): ReactElement {
  return <Avatar id={source.remote} icon={describeRemoteParty(source).icon} size={size} />;
}
