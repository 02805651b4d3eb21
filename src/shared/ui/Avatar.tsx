import { View } from 'react-native';

import { createStyleHook, radius, sizes, useColorSchemeName } from '@/src/theme';

import { getAvatarColors, extractInitials } from './avatar-appearance';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name?: string | null;
  /** Selects the colour. Defaults to `name`. */
  id?: string | null;
  /** Shown when `name` has no initials. */
  icon?: IconName;
  size?: number;
  presence?: 'online' | 'offline';
}

export function Avatar({ name, id, icon = 'account', size = sizes.avatar, presence }: AvatarProps) {
  const styles = useStyles();
  const { light, dark } = getAvatarColors(id ?? name ?? '');
  const [backgroundColor, color] = useColorSchemeName() === 'dark' ? [dark, light] : [light, dark];
  const initials = extractInitials(name ?? '');
  const dotSize = Math.min(Math.round(size * 0.32), 24);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{ color, fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name={icon} size={size / 2} style={{ color }} />
      )}
      {presence && (
        <View style={[styles.dot, styles[presence], { width: dotSize, height: dotSize }]} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  dot: {
    position: 'absolute',
    end: -1,
    bottom: -1,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  online: { backgroundColor: colors.online },
  offline: { backgroundColor: colors.outline },
}));
