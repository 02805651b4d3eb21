import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Call } from '@/src/api/types';
import { RemotePartyAvatar } from '@/src/shared/components/RemotePartyAvatar';
import { IconTile } from '@/src/shared/ui/IconTile';
import { createStyleHook, radius, sizes } from '@/src/theme';

/** The neutral tile has the color of the page background. */
const OUTLINE_WIDTH = 1;

interface CallAvatarProps {
  call: Call;
  size?: number;
}

export function CallAvatar({ call, size = sizes.avatar }: CallAvatarProps): ReactElement {
  const styles = useStyles();
  return call.state === 'blocked' ? (
    <View style={styles.outline}>
      <IconTile round icon="shield-check-outline" tone="neutral" size={size - 2 * OUTLINE_WIDTH} />
    </View>
  ) : (
    <RemotePartyAvatar source={call} size={size} />
  );
}

const useStyles = createStyleHook((colors) => ({
  outline: { borderWidth: OUTLINE_WIDTH, borderColor: colors.border, borderRadius: radius.round },
}));
