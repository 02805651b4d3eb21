import type { ReactElement } from 'react';

import type { Call } from '@/src/api/types';
import { RemotePartyAvatar } from '@/src/shared/components/RemotePartyAvatar';
import { IconTile } from '@/src/shared/ui/IconTile';
import { sizes } from '@/src/theme';

interface CallAvatarProps {
  call: Call;
  size?: number;
}

export function CallAvatar({ call, size = sizes.avatar }: CallAvatarProps): ReactElement {
  return call.state === 'blocked' ? (
    <IconTile round icon="shield-check-outline" tone="neutral" size={size} />
  ) : (
    <RemotePartyAvatar source={call} size={size} />
  );
}
